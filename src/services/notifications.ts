export interface LocalNotification {
  /** Scheduling an ID again replaces its notification. */
  id: string;
  channel: 'reminder' | 'alarm';
  title: string;
  body: string;
  /** Null shows it at once. */
  triggerAtMs: number | null;
}

export type ScheduledNotification = LocalNotification & { triggerAtMs: number };

export interface NotificationAccess {
  isGranted: boolean;
  // The following are known on Android only.
  isDoNotDisturbOn: boolean;
  isAlarmChannelMuted: boolean;
}

export interface NotificationService {
  getAccess: () => Promise<NotificationAccess>;
  /** Resolves with whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
  schedule: (notification: LocalNotification) => Promise<void>;
  /** Removes a notification, whether it is pending or already shown. */
  cancel: (id: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  listPendingIds: () => Promise<string[]>;
  /** Also reports the tap that launched the app. Returns the function that removes the listener. */
  addTapListener: (listener: (id: string) => void) => () => void;
  /** Null where scheduled notifications are always punctual. Resolves when the user returns. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
