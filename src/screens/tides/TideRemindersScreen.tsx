import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ExactAlarmBanner } from '../../features/device/ExactAlarmBanner';
import { NotificationsOffBanner } from '../../features/device/NotificationsOffBanner';
import type { TideReminder } from '../../features/tides/reminders/reminderRepository';
import { ReminderRow } from '../../features/tides/reminders/ReminderRow';
import { getStationTitle } from '../../features/tides/stationName';
import { useStationReminders, useStationTides } from '../../features/tides/useTides';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { SectionHeader } from '../../ui/SectionHeader';
import { Caption } from '../../ui/Text';
import { useRuntime } from '../../workflows/runtime';
import { SAVE_REMINDER_META, saveTideReminder } from '../../workflows/saveTideReminder';
import { PendingRecordScreen } from '../layout/DetailScreen';
import { ScreenScroll, StackScreen } from '../layout/Screen';
import type { StackScreenProps } from '../routes';
import { useTideRefresh } from './useTideRefresh';

const DEFAULT_LEAD_MIN = 30;

export function TideRemindersScreen({
  navigation,
  route,
}: StackScreenProps<'TideReminders'>): ReactElement {
  const { stationId } = route.params;
  const runtime = useRuntime();
  const tides = useStationTides(stationId);
  const reminders = useStationReminders(stationId);
  const { refreshButton } = useTideRefresh([stationId]);
  const { mutate: saveReminder } = useMutation({
    mutationFn: (reminder: TideReminder) => saveTideReminder(runtime, reminder),
    meta: SAVE_REMINDER_META,
  });
  if (!tides || !reminders)
    return <PendingRecordScreen title={t('reminders.title')} isMissing={tides === null} />;

  function addReminder(): void {
    const id = runtime.services.system.createUuid();
    navigation.navigate('TideReminderForm', {
      reminder: {
        id,
        stationId,
        eventType: 'high',
        leadMin: DEFAULT_LEAD_MIN,
        isEnabled: true,
        notificationIds: [],
      },
      isNew: true,
    });
  }

  return (
    <StackScreen
      title={t('reminders.title')}
      actions={refreshButton}
      footer={<Button isLarge icon="plus" label={t('reminders.add')} onPress={addReminder} />}
    >
      <ScreenScroll>
        {reminders.length === 0 ? (
          <EmptyState
            icon="bell-outline"
            title={t('reminders.emptyTitle')}
            message={t('reminders.emptyMessage', { name: tides.station.name })}
          />
        ) : (
          <>
            <NotificationsOffBanner message={t('notifications.deniedReason')} />
            <ExactAlarmBanner message={t('reminders.exactAlarmMessage')} />
            <SectionHeader title={getStationTitle(tides.station)} />
            <ListCard>
              {reminders.map((reminder) => (
                <ReminderRow
                  key={reminder.id}
                  reminder={reminder}
                  tides={tides}
                  onPress={() =>
                    navigation.navigate('TideReminderForm', { reminder, isNew: false })
                  }
                  onToggle={(isEnabled) => saveReminder({ ...reminder, isEnabled })}
                />
              ))}
            </ListCard>
            <Caption>{t('reminders.footnote')}</Caption>
          </>
        )}
      </ScreenScroll>
    </StackScreen>
  );
}
