import type { ReactElement } from 'react';

import { AppearancePicker } from '../../features/settings/AppearancePicker';
import { UnitsCard } from '../../features/settings/UnitsCard';
import { t } from '../../i18n/translate';
import { SectionHeader } from '../../ui/SectionHeader';
import { ScreenScroll, StackScreen } from '../layout/Screen';

export function SettingsScreen(): ReactElement {
  return (
    <StackScreen title={t('settings.title')}>
      <ScreenScroll>
        <SectionHeader title={t('settings.units')} />
        <UnitsCard />
        <SectionHeader title={t('settings.appearance')} />
        <AppearancePicker />
      </ScreenScroll>
    </StackScreen>
  );
}
