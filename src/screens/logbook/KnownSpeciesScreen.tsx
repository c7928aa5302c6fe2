import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getSpeciesName } from '../../features/catches/catchText';
import { t } from '../../i18n/translate';
import { SPECIES_LABELS } from '../../lib/speciesModel';
import { spacing } from '../../theme/tokens';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Layout';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { ScreenScroll, StackScreen } from '../layout/Screen';

export function KnownSpeciesScreen(): ReactElement {
  return (
    <StackScreen title={t('catches.knownSpecies.title')}>
      <ScreenScroll>
        <Text>{t('catches.knownSpecies.intro')}</Text>
        <Banner
          tone="warning"
          icon="alert-outline"
          title={t('catches.disclaimer')}
          message={t('catches.knownSpecies.warning')}
        />
        <SectionHeader title={t('catches.knownSpecies.link', { count: SPECIES_LABELS.length })} />
        <Card>
          <Row wrap>
            {SPECIES_LABELS.map((label) => (
              <Text key={label} style={styles.name}>
                {getSpeciesName(label)}
              </Text>
            ))}
          </Row>
        </Card>
      </ScreenScroll>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ name: { width: '50%', paddingVertical: spacing.xs } });
