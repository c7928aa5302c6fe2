import type { ReactElement } from 'react';

import { LengthUnitField } from './LengthUnitField';
import { useSettingsStore, useUnits } from './settingsStore';
import { t } from '../../i18n/translate';
import { DISTANCE_UNITS, SPEED_UNITS } from '../../lib/units';
import { Card } from '../../ui/Card';
import { SegmentedField } from '../../ui/Field';

export function UnitsCard(): ReactElement {
  const { setPreference } = useSettingsStore();
  const units = useUnits();
  return (
    <Card>
      <SegmentedField
        label={t('settings.distance')}
        options={DISTANCE_UNITS}
        getOptionLabel={(unit) => t(`units.names.${unit}`)}
        value={units.distanceUnit}
        onChange={(distanceUnit) => void setPreference({ distanceUnit })}
      />
      <SegmentedField
        label={t('settings.speed')}
        options={SPEED_UNITS}
        getOptionLabel={(unit) => t(`units.names.${unit}`)}
        value={units.speedUnit}
        onChange={(speedUnit) => void setPreference({ speedUnit })}
      />
      <LengthUnitField hasHint />
    </Card>
  );
}
