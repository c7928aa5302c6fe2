import type { ReactElement } from 'react';

import { useChooseFile } from './useChooseFile';
import { useSetting } from '../../features/settings/settingsStore';
import { JobButton } from '../../features/transfer/JobButton';
import { useJob } from '../../features/transfer/useJob';
import { useActiveTrip } from '../../features/trips/recording/tripRecorder';
import { formatDate } from '../../i18n/formatTime';
import { t } from '../../i18n/translate';
import { Banner } from '../../ui/Banner';
import { ListCard } from '../../ui/Card';
import { HeroCard } from '../../ui/HeroCard';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { createBackup } from '../../workflows/backup/createBackup';
import { useRuntime } from '../../workflows/runtime';
import { ScreenScroll, StackScreen } from '../layout/Screen';

export function useLastBackupText(): string {
  const lastBackupAtMs = useSetting('lastBackupAtMs');
  return lastBackupAtMs === null
    ? t('backup.never')
    : t('backup.last', { date: formatDate(lastBackupAtMs, 'date') });
}

export function BackupScreen(): ReactElement {
  const runtime = useRuntime();
  const hasRealTrip = useActiveTrip((trip) => !trip.isDemo);
  const chooseBackup = useChooseFile('Restore');
  const job = useJob(t('backup.failed'), (reportProgress) => createBackup(runtime, reportProgress));
  return (
    <StackScreen
      title={t('backup.title')}
      footer={<JobButton job={job} icon="archive-arrow-up-outline" label={t('backup.create')} />}
    >
      <ScreenScroll>
        <HeroCard>
          <Text role="heading" variant="heading" color="onHero">
            {useLastBackupText()}
          </Text>
          <Text color="onHeroVariant">{t('backup.intro')}</Text>
        </HeroCard>
        {hasRealTrip && (
          <Banner tone="warning" icon="record-circle-outline" title={t('backup.tripExcluded')} />
        )}
        <ListCard>
          <ListRow
            title={t('backup.keepTitle')}
            subtitle={t('backup.keepMessage')}
            leading={<IconTile name="lock-outline" tone="warning" />}
          />
          <ListRow
            title={t('restore.choose')}
            subtitle={t('restore.summary')}
            leading={<IconTile name="backup-restore" />}
            onPress={chooseBackup}
          />
        </ListCard>
      </ScreenScroll>
    </StackScreen>
  );
}
