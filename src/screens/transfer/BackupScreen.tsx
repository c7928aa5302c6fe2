import type { ReactElement } from 'react';

import { useChooseFile } from './useChooseFile';
import { JobButton } from '../../features/transfer/JobButton';
import { useJob } from '../../features/transfer/useJob';
import { useActiveTrip } from '../../features/trips/recording/tripRecorder';
import { t } from '../../i18n/translate';
import { Banner } from '../../ui/Banner';
import { ListCard } from '../../ui/Card';
import { useConfirm } from '../../ui/ConfirmDialog';
import { HeroCard } from '../../ui/HeroCard';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { recordBackup, useLastBackupText } from '../../workflows/backup/backupReminder';
import { createBackup } from '../../workflows/backup/createBackup';
import { useRuntime } from '../../workflows/runtime';
import { ScreenScroll, StackScreen } from '../layout/Screen';

export function BackupScreen(): ReactElement {
  const runtime = useRuntime();
  const hasRealTrip = useActiveTrip((trip) => !trip.isDemo);
  const chooseBackup = useChooseFile('Restore');
  const confirm = useConfirm();
  const job = useJob(t('backup.failed'), async (reportProgress) => {
    await createBackup(runtime, reportProgress);
    // The share sheet does not report whether it was cancelled.
    confirm({
      title: t('backup.confirmTitle'),
      message: t('backup.confirmMessage'),
      action: { label: t('backup.confirmSaved'), onPress: () => void recordBackup(runtime) },
      cancelLabel: t('backup.confirmNotSaved'),
    });
  });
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
