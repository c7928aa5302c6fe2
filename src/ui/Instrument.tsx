import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Layout';
import { Text } from './Text';
import { type Quantity, UNKNOWN_VALUE } from '../i18n/formatQuantity';
import { fontFamily } from '../theme/tokens';

interface FigureProps {
  quantity: Quantity;
  size?: 'figure' | 'figureLarge' | 'figureHero';
  isOnHero?: boolean;
}

/** A heavy tabular number with a small muted unit. */
export function Figure({ quantity, size = 'figure', isOnHero }: FigureProps): ReactElement {
  return (
    <Row align="baseline" style={styles.figure}>
      <Text
        variant={size}
        color={isOnHero ? 'onHero' : 'onSurface'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={quantity.value === UNKNOWN_VALUE && styles.unknown}
      >
        {quantity.value}
      </Text>
      <Text
        variant={size === 'figure' ? 'captionStrong' : 'bodyStrong'}
        color={isOnHero ? 'onHeroVariant' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={1.2}
        style={styles.unit}
      >
        {quantity.unit}
      </Text>
    </Row>
  );
}

interface InstrumentProps extends FigureProps {
  label: string;
  /** Leaves the whole width to the number. */
  hasUnitInLabel?: boolean;
  fill?: boolean;
}

export function Instrument({
  label,
  quantity,
  hasUnitInLabel,
  fill,
  ...figureProps
}: InstrumentProps): ReactElement {
  return (
    <Column accessible role="group" aria-label={`${label} ${quantity.text}`} fill={fill}>
      <Text
        variant="overline"
        color={figureProps.isOnHero ? 'onHeroVariant' : 'onSurfaceVariant'}
        numberOfLines={1}
      >
        {hasUnitInLabel ? `${label} · ${quantity.unit}` : label}
      </Text>
      <Figure quantity={hasUnitInLabel ? { ...quantity, unit: '' } : quantity} {...figureProps} />
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: { gap: 3 },
  unknown: { fontFamily: fontFamily.regular },
  unit: { flexShrink: 0 },
});
