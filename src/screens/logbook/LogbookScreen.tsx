import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n/translate';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { DATA_SET_NAMES } from '../../workflows/export/dataSets';
import { useMaintenanceActions } from '../boat/useMaintenanceActions';
import { TabScreen } from '../layout/Screen';
import type { TabScreenProps } from '../routes';
import { useChooseFile } from '../transfer/useChooseFile';
import { useAddCatchAction } from '../useAddCatchAction';
import { CatchList } from './CatchList';
import { MaintenanceList } from './MaintenanceList';
import { SpotList } from './SpotList';
import { TripList } from './TripList';
import { useAddSpot } from './useAddSpot';

export function LogbookScreen({ navigation, route }: TabScreenProps<'Logbook'>): ReactElement {
  const section = route.params?.section ?? 'trips';
  const addAction = {
    trips: null,
    catches: useAddCatchAction(),
    spots: useAddSpot(),
    maintenance: useMaintenanceActions().logAction,
  }[section];
  const chooseGpx = useChooseFile('ImportGpx');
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
          <IconButton
            icon="tray-arrow-down"
            color="primary"
            label={t('gpxImport.title')}
            onPress={chooseGpx}
          />
          <IconButton
            icon="export-variant"
            color="primary"
            label={t('exports.title')}
            onPress={() => navigation.navigate('Export', { dataSet: section })}
          />
        </>
      }
    >
      <View style={styles.sections}>
        <SegmentedControl
          isTabList
          label={t('tabs.Logbook')}
          options={DATA_SET_NAMES}
          getOptionLabel={(option) => t(`logbook.sections.${option}`)}
          value={section}
          onChange={(option) => navigation.setParams({ section: option })}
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
