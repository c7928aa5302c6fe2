import { reconcileReminders } from './reconcileReminders';
import { refreshStations } from './refreshTides';
import { saveTideReminder } from './saveTideReminder';
import { HARBOR } from '../../test/factories/fixes';
import { createMaintenance } from '../../test/factories/log';
import {
  addFreshFavourite,
  createReminder,
  FIXED_HILO_RESPONSE,
  launchWithFavourite,
  NEWPORT_ID,
  readTides,
} from '../../test/factories/tides';
import { flushPromises, restartRuntime, selectRows } from '../../test/launchRuntime';
import { tideReminders } from '../db/schema/tides';
import { WATCHDOG_NOTIFICATION_COUNT } from '../features/anchor/watchdog';
import { saveMaintenanceEntry } from '../features/maintenance/maintenanceRepository';

let runtime;
let notifications;

function listTriggerTimes(idPrefix = '') {
  return notifications
    .listPending()
    .filter(({ id }) => id.startsWith(idPrefix))
    .map(({ triggerAtMs }) => triggerAtMs);
}

beforeEach(async () => {
  runtime = await launchWithFavourite();
  notifications = runtime.services.notifications;
  await saveTideReminder(runtime, createReminder({ eventType: 'any', leadMin: 0 }));
});

it('adds no duplicate for an overlapping reminder', async () => {
  const timesBefore = listTriggerTimes();

  await saveTideReminder(runtime, createReminder({ eventType: 'high', leadMin: 0 }));

  expect(listTriggerTimes()).toEqual(timesBefore);
});

it('schedules lost notifications again on launch', async () => {
  const timesBefore = listTriggerTimes();
  await notifications.cancel(notifications.listPending()[0].id);

  await restartRuntime(runtime);
  await flushPromises();

  expect(listTriggerTimes()).toEqual(timesBefore);
});

it('follows the predictions of a refresh', async () => {
  runtime.services.network.noaaOverrides.hilo = FIXED_HILO_RESPONSE;

  await refreshStations(runtime, [NEWPORT_ID]);

  expect(listTriggerTimes()).toEqual(
    ['09:50', '16:00', '22:10'].map((time) => Date.parse(`2027-06-14T${time}Z`)),
  );
});

describe('with more tide reminders than iOS has slots', () => {
  let eventTimesMs;

  beforeEach(async () => {
    await runtime.anchorMonitor.startWatch({ anchor: HARBOR, radiusM: 40 }, null);
    await runtime.database.write((session) =>
      saveMaintenanceEntry(session, createMaintenance({ nextDueOn: '2027-12-01' })),
    );
    eventTimesMs = [];
    for (const stationId of [NEWPORT_ID, '8518750', '8410140']) {
      await addFreshFavourite(runtime, stationId);
      await saveTideReminder(runtime, createReminder({ stationId, eventType: 'any', leadMin: 0 }));
      eventTimesMs.push(
        ...(await readTides(runtime, stationId)).events.map(({ timeMs }) => timeMs),
      );
    }
  });

  it('schedules the earliest 54 of them', () => {
    const dueTimesMs = eventTimesMs.filter((timeMs) => timeMs > Date.now()).sort();

    expect(dueTimesMs.length).toBeGreaterThan(81);
    expect(listTriggerTimes('tide')).toEqual(dueTimesMs.slice(0, 54));
  });

  it('keeps the maintenance reminder', () => {
    expect(listTriggerTimes('maintenance')).toHaveLength(1);
  });

  it('keeps the watchdog of the anchor watch', () => {
    expect(listTriggerTimes('anchor')).toHaveLength(WATCHDOG_NOTIFICATION_COUNT);
  });
});

it('leaves the notifications of the anchor watch alone', async () => {
  await notifications.schedule({ id: 'anchor:watchdog:0', triggerAtMs: Date.now() + 90_000 });

  await reconcileReminders(runtime);

  expect(await notifications.listPendingIds()).toContain('anchor:watchdog:0');
});

it('records what it scheduled', async () => {
  expect(await selectRows(runtime, tideReminders)).toMatchObject([
    { notificationIds: await notifications.listPendingIds() },
  ]);
});

describe('a revoked permission', () => {
  beforeEach(async () => {
    notifications.isGranted = false;
    await reconcileReminders(runtime);
  });

  it('turns reminders off', async () => {
    expect(await selectRows(runtime, tideReminders)).toMatchObject([{ isEnabled: false }]);
  });

  it('is reported', () => {
    expect(runtime.failures.getState().failures).toMatchObject([
      { title: 'Tide reminders were turned off' },
    ]);
  });
});
