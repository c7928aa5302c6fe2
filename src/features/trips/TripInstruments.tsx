import type { ReactElement } from 'react';

import { createQuantity, formatDistance } from '../../i18n/formatQuantity';
import { formatTimer } from '../../i18n/formatTime';
import { t } from '../../i18n/translate';
import { useClock } from '../../services/useClock';
import { Instrument } from '../../ui/Instrument';
import { StatusChip } from '../../ui/StatusChip';
import type { LiveInstrumentProps } from '../location/MotionInstruments';
import { useSetting } from '../settings/settingsStore';
import { getDurationSec } from './recording/activeTrip';
import { useActiveTrip, useTripRecorder } from './recording/tripRecorder';

export function TripDistanceInstrument(props: LiveInstrumentProps): ReactElement {
  const distanceM = useActiveTrip((trip) => trip.track.distanceM) ?? 0;
  const distance = formatDistance(distanceM, useSetting('distanceUnit'));
  return <Instrument label={t('instruments.distance')} quantity={distance} {...props} />;
}

export function TripTimerInstrument(props: LiveInstrumentProps): ReactElement {
  const recorder = useTripRecorder();
  const durationSec = useClock((nowMs) => {
    const { trip } = recorder.getState();
    return trip ? getDurationSec(trip, nowMs) : 0;
  });
  return (
    <Instrument
      label={t('instruments.time')}
      quantity={createQuantity(formatTimer(durationSec))}
      {...props}
    />
  );
}

export function TripStatusChip(): ReactElement | null {
  const status = useActiveTrip((trip) => trip.status);
  if (status === null) return null;
  return (
    <StatusChip
      label={t(`trips.status.${status}`)}
      tone={status === 'active' ? 'error' : 'warning'}
      icon={status === 'paused' ? 'pause' : undefined}
    />
  );
}
