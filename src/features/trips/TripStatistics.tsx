import type { ReactElement } from 'react';

import { formatDistance, formatSpeed } from '../../i18n/formatQuantity';
import { formatDuration } from '../../i18n/formatTime';
import { t } from '../../i18n/translate';
import { Card } from '../../ui/Card';
import { Instrument } from '../../ui/Instrument';
import { Row } from '../../ui/Layout';
import { useUnits } from '../settings/settingsStore';
import { getAverageSpeedMs } from './recording/activeTrip';
import type { Trip } from './tripRepository';

export function TripStatistics({ trip }: { trip: Trip }): ReactElement {
  const { distanceUnit, speedUnit } = useUnits();
  return (
    <Card>
      <Row gap="md">
        <Instrument
          fill
          label={t('instruments.distance')}
          quantity={formatDistance(trip.distanceM, distanceUnit)}
        />
        <Instrument
          fill
          label={t('instruments.duration')}
          quantity={formatDuration(trip.durationSec)}
        />
      </Row>
      <Row gap="md">
        <Instrument
          fill
          label={t('instruments.averageSpeed')}
          quantity={formatSpeed(getAverageSpeedMs(trip), speedUnit)}
        />
        <Instrument
          fill
          label={t('instruments.maxSpeed')}
          quantity={formatSpeed(trip.maxSpeedMs, speedUnit)}
        />
      </Row>
    </Card>
  );
}
