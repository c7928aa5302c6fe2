import type { ReactElement } from 'react';

import { formatBearing, formatLength } from '../../../i18n/formatQuantity';
import { formatTime } from '../../../i18n/formatTime';
import { t } from '../../../i18n/translate';
import { getBearingDeg } from '../../../lib/geo';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { useConfirm } from '../../../ui/ConfirmDialog';
import { Instrument } from '../../../ui/Instrument';
import { Column, Row } from '../../../ui/Layout';
import { Caption } from '../../../ui/Text';
import { useSetting } from '../../settings/settingsStore';
import { useAnchorMonitor } from '../anchorMonitor';
import { type AnchorWatch, getDriftM, isBoatOutside, MAX_RADIUS_M } from '../anchorWatch';
import { RadiusControl } from './RadiusControl';
import { TestAlarmButton } from './TestAlarmButton';
import { WatchLimits } from './WatchLimits';
import { useWatchStatus } from '../useWatchStatus';

const WIDENING_MARGIN_M = 10;
const MIN_BEARING_DISTANCE_M = 1;

function SilencedBanner({ watch }: { watch: AnchorWatch }): ReactElement | null {
  const { changeCircle } = useAnchorMonitor();
  const radiusM = Math.ceil(getDriftM(watch)) + WIDENING_MARGIN_M;
  const isDragSilenced = watch.acknowledgedAtMs.drag !== null && isBoatOutside(watch);
  if (!isDragSilenced && watch.acknowledgedAtMs.gpsLost === null) return null;
  return (
    <Banner
      tone="error"
      icon="bell-sleep-outline"
      title={t('anchor.silencedTitle')}
      message={t(isDragSilenced ? 'anchor.silencedDrag' : 'anchor.silencedGpsLost')}
      action={
        isDragSilenced && radiusM <= MAX_RADIUS_M
          ? { label: t('anchor.widen'), onPress: () => void changeCircle({ radiusM }) }
          : undefined
      }
    />
  );
}

interface WatchPanelProps {
  watch: AnchorWatch;
  onMoveAnchor: () => void;
  onStopped: () => void;
}

export function WatchPanel({ watch, onMoveAnchor, onStopped }: WatchPanelProps): ReactElement {
  const { changeCircle, stopWatch } = useAnchorMonitor();
  const confirm = useConfirm();
  const driftM = useWatchStatus() === 'noFix' ? null : getDriftM(watch);
  const bearingDeg =
    (driftM ?? 0) >= MIN_BEARING_DISTANCE_M ? getBearingDeg(watch.boat, watch.anchor) : null;

  function stopAndClose(): void {
    void stopWatch();
    onStopped();
  }

  function confirmStop(): void {
    confirm({
      title: t('anchor.stopTitle'),
      message: t('anchor.stopMessage'),
      action: { label: t('anchor.stop'), onPress: stopAndClose },
      isDestructive: true,
      cancelLabel: t('anchor.keepWatching'),
    });
  }

  return (
    <>
      <SilencedBanner watch={watch} />
      <WatchLimits />
      <Row justify="space-between" align="flex-end" gap="sm" wrap>
        <Instrument
          size="figureLarge"
          label={t('anchor.fromAnchor')}
          quantity={formatLength(driftM, useSetting('lengthUnit'))}
        />
        <Row gap="xl">
          <Instrument label={t('instruments.bearing')} quantity={formatBearing(bearingDeg)} />
          <Instrument label={t('anchor.setAt')} quantity={formatTime(watch.setAtMs)} />
        </Row>
      </Row>
      <RadiusControl
        radiusM={watch.radiusM}
        onChange={(radiusM) => void changeCircle({ radiusM })}
      />
      <Column gap="sm">
        <Row gap="sm" align="stretch">
          <Button
            fill
            variant="outlined"
            icon="cursor-move"
            label={t('anchor.move')}
            onPress={onMoveAnchor}
          />
          <TestAlarmButton />
        </Row>
        <Button isLarge variant="tonal" label={t('anchor.stop')} onPress={confirmStop} />
        <Caption align="center">{t('anchor.overnightAdvice')}</Caption>
      </Column>
    </>
  );
}
