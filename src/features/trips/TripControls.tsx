import type { ReactElement } from 'react';

import { useActiveTrip, useTripRecorder } from './recording/tripRecorder';
import { useEndAtInterruption } from './useEndAtInterruption';
import { useEndTrip } from './useTrips';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/ConfirmDialog';
import { Row } from '../../ui/Layout';

export function TripControls({ onEnded }: { onEnded: (tripId: string) => void }): ReactElement {
  const { pauseTrip, resumeTrip } = useTripRecorder();
  const isPaused = useActiveTrip((trip) => trip.status === 'paused');
  const isInterrupted = useActiveTrip((trip) => trip.interruption !== null);
  const endTrip = useEndTrip(onEnded);
  const endAtInterruption = useEndAtInterruption(onEnded);
  const confirm = useConfirm();

  function confirmEnd(): void {
    confirm({
      title: t('trips.endTitle'),
      message: t('trips.endMessage'),
      action: { label: t('trips.end'), onPress: () => endTrip('now') },
      alternativeAction: isInterrupted
        ? { label: t('trips.interrupted.endEarlier'), onPress: endAtInterruption }
        : undefined,
      cancelLabel: t('trips.keepGoing'),
    });
  }

  return (
    <Row gap="sm" align="stretch">
      <Button
        fill
        isLarge
        variant="outlined"
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'common.resume' : 'trips.pause')}
        onPress={() => void (isPaused ? resumeTrip() : pauseTrip())}
      />
      <Button
        fill
        isLarge
        variant="danger"
        icon="stop"
        label={t('trips.end')}
        onPress={confirmEnd}
      />
    </Row>
  );
}
