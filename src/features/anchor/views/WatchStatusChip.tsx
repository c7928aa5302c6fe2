import type { ReactElement } from 'react';

import { t } from '../../../i18n/translate';
import { useClock } from '../../../lib/clock';
import type { Tone } from '../../../theme/theme';
import { StatusChip } from '../../../ui/StatusChip';
import { MAX_FIX_AGE_MS } from '../../location/fixRules';
import { useAnchorWatch } from '../anchorMonitor';
import { isBoatOutside } from '../anchorWatch';

type WatchStatus = 'holding' | 'outside' | 'noFix';

const STATUS_TONES: Record<WatchStatus, Tone> = {
  holding: 'success',
  outside: 'error',
  noFix: 'warning',
};

export function useWatchStatus(): WatchStatus | null {
  const watch = useAnchorWatch((state) => state);
  const hasFix = useClock(
    (nowMs) => watch !== null && nowMs - watch.lastContactAtMs <= MAX_FIX_AGE_MS,
  );
  if (!watch) return null;
  if (!hasFix) return 'noFix';
  return isBoatOutside(watch) ? 'outside' : 'holding';
}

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
