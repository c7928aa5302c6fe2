import type { ReactElement } from 'react';

import { getPackStatus, type PackStatus } from './mapArea';
import { useMapDownloader } from './mapDownloader';
import { formatFileSize } from '../../i18n/formatQuantity';
import { formatAge } from '../../i18n/formatTime';
import { joinDetails, t } from '../../i18n/translate';
import type { OfflinePack } from '../../services/offlineMaps';
import { useCurrentMinuteMs } from '../../services/useClock';
import type { Tone } from '../../theme/theme';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useConfirm, useConfirmDeletion } from '../../ui/ConfirmDialog';
import { Column, Row } from '../../ui/Layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { StatusChip } from '../../ui/StatusChip';
import { Caption, Text } from '../../ui/Text';

const STATUS_TONES: Record<PackStatus, Tone> = {
  downloading: 'primary',
  incomplete: 'error',
  outdated: 'warning',
  ready: 'success',
};

export function PackCard({ pack }: { pack: OfflinePack }): ReactElement {
  const { deletePack, downloadArea, resumePack } = useMapDownloader();
  const confirm = useConfirm();
  const confirmDeletion = useConfirmDeletion();
  const nowMs = useCurrentMinuteMs();
  const status = getPackStatus(pack, nowMs);
  const isComplete = status === 'ready' || status === 'outdated';
  const progress = isComplete
    ? t('offlineMaps.savedAgo', { age: formatAge(nowMs - pack.createdAtMs) })
    : `${Math.floor(pack.percentage)}%`;

  return (
    <Card>
      <Row gap="sm" align="flex-start">
        <Column fill>
          <Text variant="section">{pack.name}</Text>
          <Caption>{joinDetails(progress, formatFileSize(pack.sizeBytes))}</Caption>
        </Column>
        <StatusChip label={t(`offlineMaps.status.${status}`)} tone={STATUS_TONES[status]} />
      </Row>
      {!isComplete && <ProgressBar fraction={pack.percentage / 100} />}
      <Row gap="sm" align="stretch">
        {status === 'downloading' ? (
          <Button
            fill
            variant="outlined"
            label={t('offlineMaps.cancel')}
            onPress={() => void deletePack(pack.id)}
          />
        ) : (
          <Button
            fill
            variant="danger"
            label={t('offlineMaps.delete')}
            onPress={() =>
              confirmDeletion({
                label: t('offlineMaps.delete'),
                recordName: pack.name,
                message: t('offlineMaps.deleteMessage'),
                onConfirm: () => void deletePack(pack.id),
              })
            }
          />
        )}
        {pack.state === 'inactive' && (
          <Button
            fill
            variant="tonal"
            label={t('common.resume')}
            onPress={() => void resumePack(pack.id)}
          />
        )}
        {pack.state === 'complete' && status !== 'ready' && (
          <Button
            fill
            variant="tonal"
            label={t('offlineMaps.update')}
            onPress={() =>
              confirm({
                title: t('offlineMaps.updateTitle'),
                message: t('offlineMaps.updateMessage'),
                action: {
                  label: t('offlineMaps.download'),
                  onPress: () => void downloadArea(pack),
                },
              })
            }
          />
        )}
      </Row>
    </Card>
  );
}
