import type { ReactElement } from 'react';

import type { Spot } from './spotRepository';
import { useSpot } from './useSpots';
import { formatBearing, formatLength, formatRange } from '../../i18n/formatQuantity';
import { t } from '../../i18n/translate';
import { formatPosition } from '../../lib/coordinates';
import { getBearingDeg, getDistanceM } from '../../lib/geo';
import { Button } from '../../ui/Button';
import { Instrument } from '../../ui/Instrument';
import { Row } from '../../ui/Layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useFreshFix } from '../location/useLocation';
import { useUnits } from '../settings/settingsStore';

interface SpotSheetProps {
  spotId: string;
  onEdit: (spot: Spot) => void;
  onClose: () => void;
}

/** Shows a spot with its live distance and bearing from the boat. */
export function SpotSheet({ spotId, onEdit, onClose }: SpotSheetProps): ReactElement | null {
  const spot = useSpot(spotId);
  const fix = useFreshFix('boat');
  const units = useUnits();
  if (!spot) return null;
  const range = fix
    ? formatRange(getDistanceM(fix, spot), units)
    : formatLength(null, units.lengthUnit);

  return (
    <Sheet
      title={spot.name}
      subtitle={`${t(`spots.categories.${spot.category}`)} · ${formatPosition(spot)}`}
      onClose={onClose}
    >
      <Row gap="md">
        <Instrument fill size="figureLarge" label={t('instruments.distance')} quantity={range} />
        <Instrument
          fill
          size="figureLarge"
          label={t('instruments.bearing')}
          quantity={formatBearing(fix && getBearingDeg(fix, spot))}
        />
      </Row>
      {spot.notes !== '' && <Text>{spot.notes}</Text>}
      <Button
        isLarge
        variant="tonal"
        icon="pencil-outline"
        label={t('spots.edit')}
        onPress={() => onEdit(spot)}
      />
    </Sheet>
  );
}
