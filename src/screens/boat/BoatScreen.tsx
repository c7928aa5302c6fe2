import { sum } from 'd3-array';
import type { ReactElement } from 'react';

import { BoatCard } from '../../features/boat/BoatCard';
import { useCurrentBoat } from '../../features/boat/useBoat';
import { NotificationsOffBanner } from '../../features/device/NotificationsOffBanner';
import { useDueTasks } from '../../features/maintenance/useMaintenance';
import { useOfflinePacks } from '../../features/offlineMaps/mapDownloader';
import { formatFileSize } from '../../i18n/formatQuantity';
import { t } from '../../i18n/translate';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { useIsBackupDue } from '../../workflows/backup/backupReminder';
import { ScreenScroll, TabScreen } from '../layout/Screen';
import type { TabScreenProps } from '../routes';
import { ChecklistRow, ReadinessRow } from './DepartureRows';
import { DueTasksCard } from './DueTasksCard';
import { useMaintenanceActions } from './useMaintenanceActions';

/** Tasks that are not yet due fill the card up to this number of rows. */
const MIN_TASK_ROW_COUNT = 3;

export function BoatScreen({ navigation }: TabScreenProps<'Boat'>): ReactElement {
  const boat = useCurrentBoat();
  const packs = useOfflinePacks() ?? [];
  const isBackupDue = useIsBackupDue();
  const tasks = useDueTasks();
  const { logAction } = useMaintenanceActions();

  return (
    <TabScreen
      title={t('tabs.Boat')}
      actions={
        <IconButton
          icon="cog-outline"
          color="primary"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <ScreenScroll>
        {boat !== undefined && (
          <BoatCard
            boat={boat}
            onPress={() => navigation.navigate('BoatForm', { boat: boat?.isDemo ? null : boat })}
          />
        )}
        {isBackupDue && (
          <Banner
            tone="warning"
            icon="archive-outline"
            title={t('backup.dueTitle')}
            message={t('backup.dueMessage')}
            action={{ label: t('backup.dueAction'), onPress: () => navigation.navigate('Backup') }}
          />
        )}
        <SectionHeader title={t('boat.beforeYouLeave')} />
        <ListCard>
          <ChecklistRow />
          <ReadinessRow />
          <ListRow
            title={t('offlineMaps.title')}
            subtitle={t('offlineMaps.summary', {
              count: packs.length,
              size: formatFileSize(sum(packs, (pack) => pack.sizeBytes)),
            })}
            leading={<IconTile name="download" />}
            onPress={() => navigation.navigate('OfflineMaps')}
          />
        </ListCard>
        <SectionHeader
          title={t('maintenance.title')}
          action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Maintenance') }}
        />
        {tasks.some(({ nextDueOn, isDemo }) => nextDueOn !== null && !isDemo) && (
          <NotificationsOffBanner message={t('maintenance.noReminders')} />
        )}
        <DueTasksCard
          tasks={tasks.filter(
            ({ status }, index) => status !== 'later' || index < MIN_TASK_ROW_COUNT,
          )}
        />
        {tasks.length === 0 && (
          <ListCard>
            <ListRow
              title={t('maintenance.nothingDue')}
              subtitle={t('maintenance.emptyMessage')}
              leading={<IconTile name="wrench" tone="success" />}
            />
          </ListCard>
        )}
        <Button variant="tonal" icon="plus" {...logAction} />
      </ScreenScroll>
    </TabScreen>
  );
}
