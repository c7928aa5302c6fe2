import { type AnchorWatch, getDriftM } from './anchorWatch';
import { formatLength } from '../../i18n/formatQuantity';
import { formatTime } from '../../i18n/formatTime';
import { t } from '../../i18n/translate';
import type { LengthUnit } from '../../lib/units';

export interface AlarmMessage {
  title: string;
  body: string;
}

export function describeDrift(watch: AnchorWatch, lengthUnit: LengthUnit): string {
  return t('anchor.drift', {
    distance: formatLength(getDriftM(watch), lengthUnit).text,
    radius: formatLength(watch.radiusM, lengthUnit).text,
  });
}

export function describeAlarm(
  watch: AnchorWatch | null,
  lengthUnit: LengthUnit,
): AlarmMessage | null {
  if (!watch?.alarm) return null;
  const { kind } = watch.alarm;
  return {
    title: t(`anchor.alarms.${kind}`),
    body:
      kind === 'drag'
        ? describeDrift(watch, lengthUnit)
        : t('anchor.noPositionSince', { time: formatTime(watch.fixReceivedAtMs).text }),
  };
}
