import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { drawRoute } from './routeDrawing';
import type { Trip } from './tripRepository';
import { formatDistance } from '../../i18n/formatQuantity';
import { formatDateTime, formatDuration } from '../../i18n/formatTime';
import type { Route } from '../../lib/route';
import { useColors } from '../../theme/theme';
import { radius } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useSetting } from '../settings/settingsStore';

const THUMBNAIL_SIZE = 64;

function RouteThumbnail({ route }: { route: Route }): ReactElement {
  const colors = useColors();
  const drawing = drawRoute(route, THUMBNAIL_SIZE);
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.thumbnail, { backgroundColor: colors.primaryContainer }]}
    >
      {drawing ? (
        <Svg width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE}>
          <Path
            d={drawing.path}
            fill="none"
            stroke={colors.track}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={drawing.start.x} cy={drawing.start.y} r={3.5} fill={colors.primary} />
        </Svg>
      ) : (
        <Icon name="map-marker-off-outline" color="primary" />
      )}
    </Column>
  );
}

interface TripRowProps {
  trip: Trip;
  trailing?: ReactNode;
  onPress: () => void;
}

export function TripRow({ trip, trailing, onPress }: TripRowProps): ReactElement {
  const distance = formatDistance(trip.distanceM, useSetting('distanceUnit'));
  return (
    <ListRow
      title={trip.name}
      subtitle={formatDateTime(trip.startedAtMs)}
      leading={<RouteThumbnail route={trip.thumbnailRoute} />}
      trailing={trailing}
      onPress={onPress}
    >
      <Text variant="captionStrong">{`${distance.text} · ${formatDuration(trip.durationSec).text}`}</Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.input },
});
