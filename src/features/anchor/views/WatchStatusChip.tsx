import type { ReactElement } from 'react';

import { t } from '../../../i18n/translate';
import type { Tone } from '../../../theme/theme';
import { StatusChip } from '../../../ui/StatusChip';
import { useWatchStatus } from '../useWatchStatus';

export type WatchStatus = 'holding' | 'outside' | 'noFix';

const STATUS_TONES: Record<WatchStatus, Tone> = {
  holding: 'success',
  outside: 'error',
  noFix: 'warning',
};

export function WatchStatusChip({ onPress }: { onPress?: () => void }): ReactElement | null {
  const status = useWatchStatus();
  return (
    status && (
      <StatusChip
        label={t(`anchor.status.${status}`)}
        tone={STATUS_TONES[status]}
        icon={onPress && 'anchor'}
        onPress={onPress}
      />
    )
  );
}
