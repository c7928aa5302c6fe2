import type { ReactElement } from 'react';

import { TripDistanceInstrument, TripStatusChip, TripTimerInstrument } from './TripInstruments';
import { t } from '../../i18n/translate';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { SpeedInstrument } from '../location/MotionInstruments';

export function LiveTripCard({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Touchable label={t('trips.openCurrent')} onPress={onPress}>
      <Card>
        <Row justify="space-between" gap="sm">
          <Text variant="section">{t('trips.current')}</Text>
          <Row gap="xs">
            <TripStatusChip />
            <Icon name="chevron-right" color="onSurfaceVariant" />
          </Row>
        </Row>
        <Row justify="space-between" gap="sm" wrap>
          <SpeedInstrument />
          <TripDistanceInstrument />
          <TripTimerInstrument />
        </Row>
      </Card>
    </Touchable>
  );
}
