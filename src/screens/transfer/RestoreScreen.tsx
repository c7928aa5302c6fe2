import type { ReactElement } from 'react';

import { formatDateTime } from '../../i18n/formatTime';
import { t } from '../../i18n/translate';
import { ListCard } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { restoreBackup, type RestoreReport } from '../../workflows/backup/restoreBackup';
import { DATA_SET_NAMES } from '../../workflows/export/dataSets';
import type { StackScreenProps } from '../routes';
import { CountsHero } from './CountsHero';
import { FilePreviewScreen } from './FilePreviewScreen';

function renderReport({
  manifest: { boat, createdAtMs },
  newCounts,
  existingCount,
}: RestoreReport): ReactElement {
  const hasNewRecords = Object.values(newCounts).some((count) => count > 0);
  return (
    <>
      <CountsHero
        title={t(hasNewRecords ? 'transfer.willBeAdded' : 'restore.noNewRecords')}
        counts={DATA_SET_NAMES.map((name) => [t(`logbook.sections.${name}`), newCounts[name]])}
      />
      <ListCard>
        <ListRow
          title={boat ? t('restore.backupOf', { name: boat.name }) : t('backup.fileTitle')}
          subtitle={formatDateTime(createdAtMs, 'shortWithYear')}
          leading={<IconTile name="archive-outline" />}
        />
        {existingCount > 0 && (
          <ListRow
            title={t('restore.existing', { count: existingCount })}
            subtitle={t('restore.existingReason')}
            leading={<IconTile name="content-duplicate" tone="warning" />}
          />
        )}
        <ListRow
          title={t('restore.safeTitle')}
          subtitle={t('restore.safeMessage')}
          leading={<IconTile name="shield-check-outline" tone="success" />}
        />
      </ListCard>
    </>
  );
}

export function RestoreScreen({
  route: {
    params: { uri },
  },
}: StackScreenProps<'Restore'>): ReactElement {
  return (
    <FilePreviewScreen
      key={uri}
      screenName="Restore"
      uri={uri}
      importFile={restoreBackup}
      renderReport={renderReport}
    />
  );
}
