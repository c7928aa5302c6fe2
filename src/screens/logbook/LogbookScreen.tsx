import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n/translate';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useMaintenanceActions } from '../boat/useMaintenanceActions';
import { TabScreen } from '../layout/Screen';
import type { TabScreenProps } from '../routes';
import { useAddCatchAction } from '../useAddCatchAction';
import { CatchList } from './CatchList';
import { MaintenanceList } from './MaintenanceList';
import { SpotList, useAddSpot } from './SpotList';
import { TripList } from './TripList';

const SECTIONS = ['trips', 'catches', 'spots', 'maintenance'] as const;

export function LogbookScreen({ navigation }: TabScreenProps<'Logbook'>): ReactElement {
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('trips');
  const addAction = {
    trips: null,
    catches: useAddCatchAction(),
    spots: useAddSpot(),
    maintenance: useMaintenanceActions().logAction,
  }[section];
  return (
    <TabScreen
      title={t('tabs.Logbook')}
      actions={
        <>
          {addAction && <IconButton icon="plus" color="primary" {...addAction} />}
          <IconButton
            icon="chart-box-outline"
            color="primary"
            label={t('insights.title')}
            onPress={() => navigation.navigate('Insights')}
          />
        </>
      }
    >
      <View style={styles.sections}>
        <SegmentedControl
          isTabList
          label={t('tabs.Logbook')}
          options={SECTIONS}
          getOptionLabel={(option) => t(`logbook.sections.${option}`)}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'trips' && <TripList />}
      {section === 'catches' && <CatchList />}
      {section === 'spots' && <SpotList />}
      {section === 'maintenance' && <MaintenanceList />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
