import type { ReactElement } from 'react';

import { formatTideHeight } from '../../../i18n/formatQuantity';
import { t } from '../../../i18n/translate';
import { useClock, useCurrentMinuteMs } from '../../../services/useClock';
import { StatusChip } from '../../../ui/StatusChip';
import { useSetting } from '../../settings/settingsStore';
import { getCacheStatus, getTide } from '../tide';
import { CACHE_TONES, TREND_ICONS } from '../tideText';
import { useStationTides, useTodayStationId } from '../useTides';

/** The state of the cache of the station shown on Today. */
export function TideCacheChip({ onPress }: { onPress: () => void }): ReactElement | null {
  const stationId = useTodayStationId();
  const tides = useStationTides(stationId);
  const status = useClock((nowMs) => (tides ? getCacheStatus(tides, nowMs) : 'none'));
  if (stationId === undefined || tides === undefined) return null;
  return (
    <StatusChip
      label={t('tides.cacheChip', { status: t(`tides.cache.${status}`) })}
      tone={CACHE_TONES[status]}
      onPress={onPress}
    />
  );
}

/** The current height and trend at the station shown on Today. */
export function TideHeightChip({
  onPress,
}: {
  onPress: (stationId: string) => void;
}): ReactElement | null {
  const tides = useStationTides(useTodayStationId());
  const nowMs = useCurrentMinuteMs();
  const lengthUnit = useSetting('lengthUnit');
  const tide = tides && getTide(tides, nowMs);
  if (!tide) return null;
  const height = formatTideHeight(tide.heightM, lengthUnit).text;
  return (
    <StatusChip
      label={tide.isEstimated ? t('tides.estimatedHeight', { height }) : height}
      tone="primary"
      icon={TREND_ICONS[tide.trend]}
      onPress={() => onPress(tides.station.id)}
    />
  );
}
