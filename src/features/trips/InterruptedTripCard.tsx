import type { ReactElement } from 'react';

import { formatDistance } from '../../i18n/formatQuantity';
import { formatDate, formatTime } from '../../i18n/formatTime';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Caption, Text } from '../../ui/Text';
import { useSetting } from '../settings/settingsStore';
import { useActiveTrip, useTripRecorder } from './recording/tripRecorder';
import { useEndAtInterruption } from './useEndAtInterruption';

/** Offers to end a trip at its last point before a gap of over 6 hours. */
export function InterruptedTripCard({
  onEnded,
}: {
  onEnded: (tripId: string) => void;
}): ReactElement | null {
  const interruption = useActiveTrip((trip) => trip.interruption);
  const distanceUnit = useSetting('distanceUnit');
  const isPaused = useActiveTrip((trip) => trip.status === 'paused');
  const { continueTrip, resumeTrip } = useTripRecorder();
  const endAtInterruption = useEndAtInterruption(onEnded);
  if (!interruption) return null;

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile name="timer-sand" tone="warning" />
        <Column fill>
          <Text variant="bodyStrong">{t('trips.interrupted.title')}</Text>
          <Caption>
            {t('trips.interrupted.message', {
              date: formatDate(interruption.endedAtMs, 'short'),
              time: formatTime(interruption.endedAtMs).text,
              distance: formatDistance(interruption.distanceM, distanceUnit).text,
            })}
          </Caption>
        </Column>
      </Row>
      <Row gap="sm" align="stretch">
        <Button
          fill
          variant="tonal"
          label={t('trips.interrupted.end')}
          onPress={endAtInterruption}
        />
        <Button
          fill
          variant="outlined"
          label={t('trips.keepGoing')}
          onPress={() => void (isPaused ? resumeTrip() : continueTrip())}
        />
      </Row>
    </Card>
  );
}
