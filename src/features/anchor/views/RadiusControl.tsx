import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatLength } from '../../../i18n/formatQuantity';
import { t } from '../../../i18n/translate';
import { clampValue } from '../../../lib/math';
import { useColors } from '../../../theme/theme';
import { touchSize } from '../../../theme/tokens';
import { IconButton } from '../../../ui/IconButton';
import { Figure } from '../../../ui/Instrument';
import { Column, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { useSetting } from '../../settings/settingsStore';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '../anchorWatch';

const BUTTON_STEP_M = 5;

interface RadiusControlProps {
  radiusM: number;
  onChange: (radiusM: number) => void;
}

export function RadiusControl({ radiusM, onChange }: RadiusControlProps): ReactElement {
  const colors = useColors();
  // The radius applies on release, so that sliding through small values raises no alarm.
  const [slidingRadiusM, setSlidingRadiusM] = useState<number | null>(null);
  const radius = formatLength(slidingRadiusM ?? radiusM, useSetting('lengthUnit'));

  function applyRadius(nextRadiusM: number): void {
    setSlidingRadiusM(null);
    onChange(clampValue(Math.round(nextRadiusM), MIN_RADIUS_M, MAX_RADIUS_M));
  }

  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="bodyStrong">{t('anchor.radius')}</Text>
        <Figure quantity={radius} />
      </Row>
      <Row gap="sm">
        <IconButton
          variant="tonal"
          icon="minus"
          label={t('anchor.smallerRadius')}
          isDisabled={radiusM <= MIN_RADIUS_M}
          onPress={() => applyRadius(radiusM - BUTTON_STEP_M)}
        />
        <Slider
          accessibilityLabel={t('anchor.radius')}
          aria-valuetext={radius.text}
          minimumValue={MIN_RADIUS_M}
          maximumValue={MAX_RADIUS_M}
          step={1}
          value={radiusM}
          onSlidingStart={setSlidingRadiusM}
          // A screen reader changes the value without starting or completing a slide.
          onValueChange={slidingRadiusM === null ? applyRadius : setSlidingRadiusM}
          onSlidingComplete={applyRadius}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <IconButton
          variant="tonal"
          icon="plus"
          label={t('anchor.largerRadius')}
          isDisabled={radiusM >= MAX_RADIUS_M}
          onPress={() => applyRadius(radiusM + BUTTON_STEP_M)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: touchSize.standard } });
