import type {
  LocalNotification,
  NotificationAccess,
  NotificationService,
} from '../../src/services/notifications';

export interface FakeNotifications extends NotificationService, NotificationAccess {
  listPending: () => LocalNotification[];
  /** Every delivery so far, oldest first. A pending notification is delivered by the clock alone. */
  listDelivered: () => LocalNotification[];
  tapNotification: (id: string) => void;
}

export function createFakeNotifications(): FakeNotifications {
  const pendingById = new Map<string, LocalNotification>();
  const delivered: LocalNotification[] = [];
  let tapListener: ((id: string) => void) | null = null;
  let launchTapId: string | null = null;

  function deliverDueNotifications(): void {
    for (const notification of pendingById.values()) {
      if ((notification.triggerAtMs ?? 0) > Date.now()) continue;
      pendingById.delete(notification.id);
      if (fake.isGranted) delivered.push(notification);
    }
  }

  const fake: FakeNotifications = {
    isGranted: true,
    isDoNotDisturbOn: false,
    isAlarmChannelMuted: false,
    openExactAlarmSettings: null,
    getAccess: async () => ({
      isGranted: fake.isGranted,
      isDoNotDisturbOn: fake.isDoNotDisturbOn,
      isAlarmChannelMuted: fake.isAlarmChannelMuted,
    }),
    requestPermission: async () => fake.isGranted,
    async schedule(notification) {
      deliverDueNotifications();
      pendingById.set(notification.id, notification);
      deliverDueNotifications();
    },
    async cancel(id) {
      deliverDueNotifications();
      pendingById.delete(id);
    },
    async cancelAll() {
      pendingById.clear();
      delivered.splice(0);
    },
    listPendingIds: async () => fake.listPending().map(({ id }) => id),
    listPending() {
      deliverDueNotifications();
      return [...pendingById.values()].sort((a, b) => (a.triggerAtMs ?? 0) - (b.triggerAtMs ?? 0));
    },
    listDelivered() {
      deliverDueNotifications();
      return [...delivered];
    },
    addTapListener(listener) {
      tapListener = listener;
      if (launchTapId !== null) listener(launchTapId);
      launchTapId = null;
      return () => {
        tapListener = null;
      };
    },
    tapNotification(id) {
      if (tapListener) tapListener(id);
      else launchTapId = id;
    },
  };
  return fake;
}
