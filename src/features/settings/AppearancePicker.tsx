import type { ReactElement } from 'react';

import { APPEARANCES, type Settings } from './settings';
import { useSetting, useSettingsStore } from './settingsStore';
import { t } from '../../i18n/translate';
import { ListCard } from '../../ui/Card';
import { type IconName, IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';

const APPEARANCE_ICONS: Record<Settings['appearance'], IconName> = {
  system: 'theme-light-dark',
  light: 'white-balance-sunny',
  dark: 'weather-sunset',
  night: 'weather-night',
  highContrast: 'contrast-circle',
};

export function AppearancePicker(): ReactElement {
  const { setPreference } = useSettingsStore();
  const selectedAppearance = useSetting('appearance');
  return (
    <ListCard>
      {APPEARANCES.map((appearance) => (
        <ListRow
          key={appearance}
          leading={<IconTile name={APPEARANCE_ICONS[appearance]} />}
          title={t(`settings.appearances.${appearance}.name`)}
          subtitle={t(`settings.appearances.${appearance}.description`)}
          isSelected={appearance === selectedAppearance}
          onPress={() => void setPreference({ appearance })}
        />
      ))}
    </ListCard>
  );
}
