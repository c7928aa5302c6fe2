import type { ReactElement } from 'react';

import { useSetting, useSettingsStore } from './settingsStore';
import { t } from '../../i18n/translate';
import { LENGTH_UNITS } from '../../lib/units';
import { SegmentedField } from '../../ui/Field';

export function LengthUnitField({ hasHint }: { hasHint?: boolean }): ReactElement {
  const { setPreference } = useSettingsStore();
  const value = useSetting('lengthUnit');
  return (
    <SegmentedField
      label={t('settings.length')}
      hint={hasHint ? t(`settings.lengthHints.${value}`) : undefined}
      options={LENGTH_UNITS}
      getOptionLabel={(unit) => t(`units.names.${unit}`)}
      value={value}
      onChange={(lengthUnit) => void setPreference({ lengthUnit })}
    />
  );
}
