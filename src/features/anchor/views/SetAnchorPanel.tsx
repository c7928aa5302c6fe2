import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { t } from '../../../i18n/translate';
import type { Position } from '../../../lib/geo';
import { useServices } from '../../../services/services';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { DEVICE_KEY } from '../../device/useDeviceQuery';
import { useLocationTracker } from '../../location/locationTracker';
import { useAccessProblem } from '../../location/useLocationAccess';
import { useActiveTrip } from '../../trips/recording/tripRecorder';
import { useAnchorMonitor } from '../anchorMonitor';
import { RadiusControl } from './RadiusControl';
import { TestAlarmButton } from './TestAlarmButton';

interface SetAnchorPanelProps {
  /** Null until there is a usable fix. */
  position: Position | null;
  radiusM: number;
  onRadiusChange: (radiusM: number) => void;
}

export function SetAnchorPanel({
  position,
  radiusM,
  onRadiusChange,
}: SetAnchorPanelProps): ReactElement {
  const { location, notifications, system } = useServices();
  const { startWatch } = useAnchorMonitor();
  const { refreshAccess } = useLocationTracker();
  const tripId = useActiveTrip((trip) => trip.id);
  const hasAccess = useAccessProblem() === null;
  const { mutate: requestPermissions } = useMutation({
    async mutationFn() {
      await notifications.requestPermission();
      await location.requestBackgroundPermission();
      await refreshAccess();
    },
    meta: { failureTitle: t('anchor.failures.permissions'), invalidates: [DEVICE_KEY] },
  });

  function setAnchor(): void {
    if (!position) return;
    // The watch starts first, because the boat drifts back while the user answers the prompts.
    void startWatch({ anchor: { lat: position.lat, lon: position.lon }, radiusM }, tripId);
    system.playSuccessHaptic();
    requestPermissions();
  }

  return (
    <>
      <Text color="onSurfaceVariant">{t('anchor.intro')}</Text>
      {hasAccess && !position && (
        <Banner
          tone="warning"
          icon="crosshairs-question"
          title={t('location.waitingForFix')}
          message={t('anchor.waitingMessage')}
        />
      )}
      <RadiusControl radiusM={radiusM} onChange={onRadiusChange} />
      <Row gap="sm" align="stretch">
        <TestAlarmButton />
        <Button
          fill
          isLarge
          icon="anchor"
          label={t('anchor.set')}
          isDisabled={!position || !hasAccess}
          onPress={setAnchor}
        />
      </Row>
    </>
  );
}
