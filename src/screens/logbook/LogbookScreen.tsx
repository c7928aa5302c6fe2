import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpotList, useAddSpot } from './SpotList';
import { TripList } from './TripList';
import { t } from '../../i18n/translate';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TabScreen } from '../layout/Screen';

const SECTIONS = ['trips', 'spots'] as const;

export function LogbookScreen(): ReactElement {
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('trips');
  const addSpot = useAddSpot();
  return (
    <TabScreen
      title={t('tabs.Logbook')}
      actions={section === 'spots' && <IconButton icon="plus" color="primary" {...addSpot} />}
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
      {section === 'spots' && <SpotList />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
