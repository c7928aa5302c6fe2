import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { t } from '../../i18n/translate';
import type { Position } from '../../lib/geo';
import type { LocationFix } from '../../services/location';
import type { MapMarker } from '../../services/map';
import { type ColorName, useColors } from '../../theme/theme';
import { radius, touchSize } from '../../theme/tokens';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { getCourseDeg } from '../location/gpsStatus';

const PIN_SIZE = 32;
const CAPTION_HEIGHT = 18;

interface PinProps {
  /** The accessible name. */
  label: string;
  color: ColorName;
  /** An icon, or the size of a cluster. */
  content: IconName | number;
  hasCaption?: boolean;
}

function Pin({ label, color, content, hasCaption }: PinProps): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.target, hasCaption && styles.captionedTarget]}
    >
      <View style={[styles.pin, { backgroundColor: colors[color], borderColor: colors.surface }]}>
        {typeof content === 'number' ? (
          <Text
            variant="captionStrong"
            color="surface"
            allowFontScaling={false}
            style={styles.count}
          >
            {content}
          </Text>
        ) : (
          <Icon name={content} color="surface" size={17} />
        )}
      </View>
      {hasCaption && (
        <View style={[styles.caption, { backgroundColor: colors.surface }]}>
          <Text variant="label" numberOfLines={1}>
            {label}
          </Text>
        </View>
      )}
    </View>
  );
}

export function createPinMarker({
  id,
  position,
  onPress,
  ...pinProps
}: PinProps & Omit<MapMarker, 'view'>): MapMarker {
  return { id, position, onPress, view: <Pin {...pinProps} /> };
}

export function createStartMarker(position: Position): MapMarker {
  return createPinMarker({
    id: 'start',
    position,
    label: t('map.tripStart'),
    color: 'success',
    content: 'flag-checkered',
  });
}

/** The boat as an SVG group centred on the origin: an arrow underway, a dot at rest. */
export function BoatSymbol({ courseDeg }: { courseDeg: number | null }): ReactElement {
  const colors = useColors();
  const paint = { fill: colors.primary, stroke: colors.surface, strokeWidth: 2.5 };
  return (
    <G>
      <Circle r={24} fill={colors.primary} opacity={0.18} />
      {courseDeg === null ? (
        <Circle r={8} {...paint} />
      ) : (
        <Path
          d="M0 -16 L11 13 L0 7 L-11 13 Z"
          transform={`rotate(${courseDeg})`}
          strokeLinejoin="round"
          {...paint}
        />
      )}
    </G>
  );
}

export function createBoatMarker(fix: LocationFix): MapMarker {
  const view = (
    <View accessible role="img" aria-label={t('map.yourPosition')}>
      <Svg width={48} height={48} viewBox="-24 -24 48 48">
        <BoatSymbol courseDeg={getCourseDeg(fix)} />
      </Svg>
    </View>
  );
  return { id: 'boat', position: fix, view };
}

const styles = StyleSheet.create({
  target: {
    minWidth: touchSize.standard,
    minHeight: touchSize.standard,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Balances the caption, so that the pin stays centred on its position.
  captionedTarget: { paddingTop: CAPTION_HEIGHT },
  pin: {
    minWidth: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  count: { paddingHorizontal: 6 },
  caption: {
    height: CAPTION_HEIGHT,
    maxWidth: 130,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.pill,
  },
});
