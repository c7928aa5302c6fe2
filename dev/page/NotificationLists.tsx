import type { ReactElement } from 'react';

import { formatDateTime } from '../../src/i18n/formatTime';
import type { LocalNotification } from '../../src/services/notifications';
import type { FakeNotifications } from '../../test/fakes/fakeNotifications';

const MAX_SHOWN_COUNT = 4;

interface NotificationListProps {
  title: string;
  notifications: LocalNotification[];
  onTap: (id: string) => void;
}

function NotificationList({ title, notifications, onTap }: NotificationListProps): ReactElement {
  return (
    <>
      <h2>{`${title} (${notifications.length})`}</h2>
      {notifications.slice(0, MAX_SHOWN_COUNT).map(({ id, title, body, triggerAtMs }, index) => (
        <button key={index} className="notification" onClick={() => onTap(id)}>
          {title}
          <p>{triggerAtMs === null ? body : `${formatDateTime(triggerAtMs)} — ${body}`}</p>
        </button>
      ))}
    </>
  );
}

/** Clicking a notification stands in for tapping it on the phone. */
export function NotificationLists({ service }: { service: FakeNotifications }): ReactElement {
  return (
    <>
      <NotificationList
        title="Delivered notifications"
        notifications={service.listDelivered().reverse()}
        onTap={service.tapNotification}
      />
      <NotificationList
        title="Scheduled notifications"
        notifications={service.listPending()}
        onTap={service.tapNotification}
      />
    </>
  );
}
