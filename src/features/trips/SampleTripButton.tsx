import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { useSetting } from '../settings/settingsStore';
import { useHasTrip, useTripRecorder } from './recording/tripRecorder';

/** Starts a demo trip, which needs no location access. Shown in demo mode between trips. */
export function SampleTripButton({ onStarted }: { onStarted?: () => void }): ReactElement | null {
  const { startTrip } = useTripRecorder();
  const isDemoOn = useSetting('demoMode');
  const hasTrip = useHasTrip();
  const { mutate } = useMutation({
    mutationFn: () => startTrip({ isDemo: true }),
    meta: { failureTitle: t('demo.playFailed') },
    onSuccess: onStarted,
  });
  if (!isDemoOn || hasTrip) return null;
  return (
    <Button
      fill
      isLarge
      variant="outlined"
      icon="play-circle-outline"
      label={t('demo.play')}
      onPress={mutate}
    />
  );
}
