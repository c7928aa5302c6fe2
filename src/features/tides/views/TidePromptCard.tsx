import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { t } from '../../../i18n/translate';
import { useColors } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { HeroCard } from '../../../ui/HeroCard';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';

const WAVE_PATH =
  'M0 34 C30 50 55 52 85 36 C120 16 145 4 185 14 C225 25 250 52 295 48 C320 46 340 34 360 24';

interface TidePromptCardProps {
  title: string;
  message: string;
  onPress: () => void;
}

/** Takes the place of the next-tide card when there is no tide to show. */
export function TidePromptCard({ title, message, onPress }: TidePromptCardProps): ReactElement {
  const { tideCurve } = useColors();
  return (
    <Touchable label={title} onPress={onPress}>
      <HeroCard isEdgeToEdge>
        <Row gap="sm" style={styles.content}>
          <Column fill gap="xs">
            <Text variant="overline" color="onHeroVariant">
              {t('tides.nextTide')}
            </Text>
            <Text variant="heading" color="onHero">
              {title}
            </Text>
            <Text color="onHeroVariant">{message}</Text>
          </Column>
          <Icon name="chevron-right" color="onHeroVariant" />
        </Row>
        <View>
          <Svg width="100%" height={72} viewBox="0 0 360 72" preserveAspectRatio="none">
            <Path d={`${WAVE_PATH} V72 H0 Z`} fill={tideCurve} opacity={0.16} />
            <Path
              d={WAVE_PATH}
              fill="none"
              stroke={tideCurve}
              strokeWidth={2.5}
              strokeDasharray="2 7"
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg } });
