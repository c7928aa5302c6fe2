import type { CacheStatus, TideTrend } from './tide';
import type { StationTides, TideEvent } from './tideTypes';
import { formatTideHeight } from '../../i18n/formatQuantity';
import { formatAge, formatTime } from '../../i18n/formatTime';
import { t } from '../../i18n/translate';
import type { LengthUnit } from '../../lib/units';
import type { Tone } from '../../theme/theme';
import type { IconName } from '../../ui/Icon';

export const TREND_ICONS: Record<TideTrend, IconName> = {
  rising: 'arrow-top-right',
  falling: 'arrow-bottom-right',
  slack: 'minus',
};

export const CACHE_TONES: Record<CacheStatus, Tone> = {
  fresh: 'success',
  stale: 'warning',
  none: 'neutral',
};

/** High 11:33 AM · 3.9 ft */
export function describeEvent(
  { kind, timeMs, heightM }: TideEvent,
  timeZone: string,
  lengthUnit: LengthUnit,
): string {
  return `${t(`tides.kinds.${kind}`)} ${formatTime(timeMs, timeZone).text} · ${formatTideHeight(heightM, lengthUnit).text}`;
}

export function describeCacheAge({ fetchedAtMs }: StationTides, nowMs: number): string {
  return fetchedAtMs === null
    ? t('tides.neverUpdated')
    : t('tides.updated', { age: formatAge(nowMs - fetchedAtMs) });
}
