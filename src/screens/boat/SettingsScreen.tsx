import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AppearancePicker } from '../../features/settings/AppearancePicker';
import { useSetting } from '../../features/settings/settingsStore';
import { UnitsCard } from '../../features/settings/UnitsCard';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { useConfirm } from '../../ui/ConfirmDialog';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { Toggle } from '../../ui/Toggle';
import { useLastBackupText } from '../../workflows/backup/backupReminder';
import { useDemoSwitch } from '../../workflows/demo/demoMode';
import { eraseAllData } from '../../workflows/eraseAllData';
import { useRuntime } from '../../workflows/runtime';
import { ScreenScroll, StackScreen } from '../layout/Screen';
import type { StackScreenProps } from '../routes';

function EraseButton(): ReactElement {
  const runtime = useRuntime();
  const confirm = useConfirm();
  const { mutate, isPending } = useMutation({
    mutationFn: () => eraseAllData(runtime),
    meta: { failureTitle: t('settings.eraseFailed') },
  });
  return (
    <Button
      variant="danger"
      icon="trash-can-outline"
      label={t('settings.erase')}
      isBusy={isPending}
      onPress={() =>
        confirm({
          title: t('settings.eraseTitle'),
          message: t('settings.eraseMessage'),
          action: { label: t('settings.eraseConfirm'), onPress: mutate },
          isDestructive: true,
        })
      }
    />
  );
}

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const isDemoOn = useSetting('demoMode');
  const { setDemoMode, isSwitching } = useDemoSwitch();
  return (
    <StackScreen title={t('settings.title')}>
      <ScreenScroll>
        <SectionHeader title={t('settings.units')} />
        <UnitsCard />
        <SectionHeader title={t('settings.appearance')} />
        <AppearancePicker />
        <SectionHeader title={t('settings.yourData')} />
        <ListCard>
          <ListRow
            title={t('backup.title')}
            subtitle={useLastBackupText()}
            leading={<IconTile name="archive-outline" />}
            onPress={() => navigation.navigate('Backup')}
          />
          <ListRow
            title={t('demo.title')}
            subtitle={t(isSwitching ? 'demo.switching' : 'demo.description')}
            leading={<IconTile name="flask-outline" tone="accent" />}
            control={<Toggle label={t('demo.title')} isOn={isDemoOn} onChange={setDemoMode} />}
          />
          <ListRow
            title={t('about.title')}
            subtitle={t('about.summary')}
            leading={<IconTile name="information-outline" />}
            onPress={() => navigation.navigate('About')}
          />
        </ListCard>
        <EraseButton />
      </ScreenScroll>
    </StackScreen>
  );
}
