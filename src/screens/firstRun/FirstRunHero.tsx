import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { t } from '../../i18n/translate';
import { useColors } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { BrandMark } from '../../ui/BrandMark';
import { HeroBackground } from '../../ui/HeroCard';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';

export function FirstRunHero(): ReactElement {
  const colors = useColors();
  return (
    <View style={{ paddingTop: useSafeAreaInsets().top + spacing.xl }}>
      <HeroBackground />
      <Column gap="lg" style={styles.content}>
        <BrandMark size={64} />
        <Column gap="xs">
          <Text role="heading" variant="display" color="onHero">
            {t('common.appName')}
          </Text>
          <Text variant="lead" color="onHeroVariant">
            {t('firstRun.tagline')}
          </Text>
        </Column>
      </Column>
      <View style={styles.waves}>
        <Svg width="100%" height={64} viewBox="0 0 390 64" preserveAspectRatio="none">
          <Path
            d="M0 26 C50 0 90 16 135 27 C195 42 240 14 290 7 C330 2 360 8 390 18 V64 H0 Z"
            fill={colors.tideCurve}
            opacity={0.22}
          />
          <Path
            d="M0 54 C50 34 95 44 140 54 C200 66 250 44 300 38 C335 34 365 38 390 46 V64 H0 Z"
            fill={colors.background}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl },
  // Covers the gradient's last row of pixels.
  waves: { marginBottom: -1 },
});
