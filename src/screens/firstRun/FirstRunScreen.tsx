import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FirstRunHero } from './FirstRunHero';
import { ErrorBanner } from '../../features/errors/ErrorBanner';
import { useLocationTracker } from '../../features/location/locationTracker';
import { LengthUnitField } from '../../features/settings/LengthUnitField';
import { useSetting, useSettingsStore } from '../../features/settings/settingsStore';
import { t } from '../../i18n/translate';
import { DISTANCE_UNITS, SPEED_UNIT_BY_DISTANCE_UNIT } from '../../lib/units';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { SegmentedField } from '../../ui/Field';
import { IconTile } from '../../ui/Icon';
import { Column } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Caption } from '../../ui/Text';
import { useDemoSwitch } from '../../workflows/demo/demoMode';
import { HeroStatusBar } from '../layout/HeroStatusBar';
import { useChooseFile } from '../transfer/useChooseFile';

export function FirstRunScreen(): ReactElement {
  const { updateSettings } = useSettingsStore();
  const { requestPermission } = useLocationTracker();
  const selectedDistanceUnit = useSetting('distanceUnit');
  const { setDemoMode, isSwitching } = useDemoSwitch();
  const chooseBackup = useChooseFile('Restore');
  const insets = useSafeAreaInsets();

  async function startEmpty(): Promise<void> {
    await requestPermission();
    await updateSettings({ hasCompletedFirstRun: true });
  }

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.grow}>
      <HeroStatusBar />
      <FirstRunHero />
      <Column
        gap="md"
        style={[
          styles.grow,
          styles.content,
          { paddingBottom: Math.max(insets.bottom, spacing.md) },
        ]}
      >
        <SegmentedField
          label={t('firstRun.distanceAndSpeed')}
          options={DISTANCE_UNITS}
          getOptionLabel={(unit) => t(`firstRun.unitPairs.${unit}`)}
          value={selectedDistanceUnit}
          onChange={(distanceUnit) =>
            void updateSettings({
              distanceUnit,
              speedUnit: SPEED_UNIT_BY_DISTANCE_UNIT[distanceUnit],
            })
          }
        />
        <LengthUnitField />
        <ListCard>
          <ListRow
            leading={<IconTile name="crosshairs-gps" />}
            title={t('firstRun.locationTitle')}
            subtitle={t('firstRun.locationMessage')}
          />
        </ListCard>
        <Column gap="sm" justify="flex-end" style={styles.grow}>
          <ErrorBanner />
          <Button isLarge label={t('firstRun.startEmpty')} onPress={() => void startEmpty()} />
          <Button
            isLarge
            variant="outlined"
            label={t('firstRun.tryDemo')}
            isBusy={isSwitching}
            onPress={() => setDemoMode(true)}
          />
          <Button variant="text" label={t('restore.choose')} onPress={chooseBackup} />
          <Caption align="center">{t('common.notForNavigation')}</Caption>
        </Column>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
