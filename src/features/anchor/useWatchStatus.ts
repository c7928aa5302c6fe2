import { useStore } from 'zustand';

import { useAnchorWatch } from './anchorMonitor';
import { isBoatOutside } from './anchorWatch';
import { useClock } from '../../services/useClock';
import { MAX_FIX_AGE_MS } from '../location/fixRules';
import type { WatchStatus } from './views/WatchStatusChip';
import { useLocationTracker } from '../location/locationTracker';

/** True when a watch is active and cannot rely on fixes in the background. */
export function useIsForegroundOnly(): boolean {
  const isWatching = useAnchorWatch(() => true) ?? false;
  return useStore(
    useLocationTracker(),
    ({ access, hasTaskFailed }) => isWatching && (hasTaskFailed || !access?.isBackgroundGranted),
  );
}

export function useWatchStatus(): WatchStatus | null {
  const watch = useAnchorWatch((state) => state);
  const hasFix = useClock(
    (nowMs) => watch !== null && nowMs - watch.fixReceivedAtMs <= MAX_FIX_AGE_MS,
  );
  if (!watch) return null;
  if (!hasFix) return 'noFix';
  return isBoatOutside(watch) ? 'outside' : 'holding';
}
