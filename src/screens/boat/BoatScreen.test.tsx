import { screen } from '@testing-library/react-native';

import { createBoat, createMaintenance } from '../../../test/factories/log';
import { createSpot } from '../../../test/factories/records';
import { launchRuntime, selectRows } from '../../../test/launchRuntime';
import { openTab, pickDate, pressButton, renderApp, typeText } from '../../../test/renderApp';
import { boats } from '../../db/schema/boats';
import { saveBoat } from '../../features/boat/boatRepository';
import { saveMaintenanceEntry } from '../../features/maintenance/maintenanceRepository';
import { saveSpot } from '../../features/spots/spotRepository';
import { setDemoMode } from '../../workflows/demo/demoMode';

let runtime;

async function openBoat() {
  await renderApp(runtime);
  await openTab('Boat');
}

beforeEach(async () => {
  runtime = await launchRuntime();
});

it('saves the profile in SI as the real boat, also during the demo', async () => {
  await setDemoMode(runtime, true);
  await openBoat();
  await pressButton('Add your boat');

  await typeText('Name', 'Heron');
  await typeText('Length', '20');
  await typeText('Fuel capacity', '10');
  await pressButton('Save boat');

  expect(await selectRows(runtime, boats)).toMatchObject([
    { name: 'Osprey', isDemo: true },
    {
      name: 'Heron',
      isDemo: false,
      lengthM: expect.closeTo(6.096),
      fuelCapacityL: expect.closeTo(37.854),
    },
  ]);
});

it('downloads the map around a saved spot without a fix', async () => {
  await runtime.database.write((session) => saveSpot(session, createSpot()));
  await openBoat();
  await pressButton(/^Offline maps/);

  await pressButton(/^The ledge, About \d+ MB/);
  await pressButton('Download');

  expect(screen.getByText('Around The ledge')).toBeOnTheScreen();
});

describe('a due date, without a profile', () => {
  function listReminderTimes() {
    return runtime.services.notifications
      .listPending()
      .map(({ triggerAtMs }) => new Date(triggerAtMs));
  }

  beforeEach(async () => {
    await openBoat();
    await pressButton('Log maintenance');
    await typeText('Task', 'Impeller');
    await pickDate('Due date', new Date(2027, 5, 24).getTime());
    await pressButton('Save entry');
  });

  it('schedules a reminder for that morning', () => {
    expect(listReminderTimes()).toEqual([new Date(2027, 5, 24, 9)]);
  });

  it('moves the reminder with an edit', async () => {
    await pressButton(/^Impeller/);
    await pressButton('Edit entry');

    await pickDate('Due date', new Date(2027, 11, 1).getTime());
    await pressButton('Save entry');

    expect(listReminderTimes()).toEqual([new Date(2027, 11, 1, 9)]);
  });

  it('cancels the reminder with a deletion', async () => {
    await pressButton(/^Impeller/);
    await pressButton('Edit entry');

    await pressButton('Delete entry');
    await pressButton('Delete entry');

    expect(listReminderTimes()).toEqual([]);
  });
});

describe('a task that is overdue by engine hours', () => {
  beforeEach(async () => {
    await runtime.database.write((session) => saveBoat(session, createBoat({ engineHours: 221 })));
    await runtime.database.write((session) =>
      saveMaintenanceEntry(session, createMaintenance({ engineHours: 120, intervalHours: 100 })),
    );
  });

  it('shows on Today', async () => {
    await renderApp(runtime);

    expect(screen.getByText('Overdue')).toBeOnTheScreen();
  });

  it('is replaced by the next one after "Log as done"', async () => {
    await openBoat();
    await pressButton(/^Oil/);

    await pressButton('Log as done');
    await pressButton('Save entry');

    expect(screen.getByRole('button', { name: /^Oil/ })).toHaveTextContent(/Due at 321 h/);
  });
});
