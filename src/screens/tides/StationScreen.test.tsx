import { fireEvent, screen } from '@testing-library/react-native';

import {
  addFreshFavourite,
  createReminder,
  FIXED_HILO_RESPONSE,
  launchWithFavourite,
} from '../../../test/factories/tides';
import { NO_PREDICTIONS_RESPONSE } from '../../../test/fakes/fakeNoaa';
import { launchRuntime } from '../../../test/launchRuntime';
import {
  advanceClock,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  runInApp,
  typeText,
} from '../../../test/renderApp';
import * as tidePlot from '../../features/tides/chart/tidePlot';
import { HOUR_MS } from '../../lib/time';
import { saveTideReminder } from '../../workflows/saveTideReminder';

async function openStation(runtime) {
  await renderApp(runtime);
  await pressButton(/^Newport, RI/);
  return runtime;
}

function scrubToMinute(offsetMin) {
  return runInApp(() =>
    fireEvent(screen.getByLabelText('Time on the tide chart'), 'valueChange', offsetMin),
  );
}

describe('with fixed predictions', () => {
  beforeEach(async () => {
    jest.setSystemTime(Date.parse('2027-06-14T13:00Z'));
    const runtime = await launchRuntime();
    runtime.services.network.noaaOverrides = {
      hilo: FIXED_HILO_RESPONSE,
      curve: NO_PREDICTIONS_RESPONSE,
    };
    await openStation(await addFreshFavourite(runtime));
  });

  it('shows −0.137 m as −0.4 ft in station time, with the datum', () => {
    expect(screen.getByLabelText('Low 5:50 AM · −0.4 ft')).toBeOnTheScreen();
    expect(screen.getByText(/Heights above MLLW/)).toBeOnTheScreen();
  });

  it('moves on with the clock', async () => {
    expect(screen.getByText('Rising')).toBeOnTheScreen();

    await advanceClock(5 * HOUR_MS);

    expect(screen.getByText('Falling')).toBeOnTheScreen();
  });

  it('scrubs without rebuilding the curve', async () => {
    const createTidePlot = jest.spyOn(tidePlot, 'createTidePlot');

    await scrubToMinute(12 * 60);

    expect(screen.getByText('12:00 PM · 3.9 ft')).toBeOnTheScreen();
    expect(createTidePlot).not.toHaveBeenCalled();
  });
});

it.each([
  ['2027-03-14', '1:00 PM'],
  ['2026-11-01', '11:00 AM'],
])('on %s, 12 hours after midnight is %s', async (date, expectedTime) => {
  jest.setSystemTime(Date.parse(`${date}T20:00Z`));
  await openStation(await launchWithFavourite());

  await scrubToMinute(12 * 60);

  expect(screen.getByText(new RegExp(`^${expectedTime} · `))).toBeOnTheScreen();
});

describe('a distant station that was never downloaded, offline', () => {
  beforeEach(async () => {
    const runtime = await launchRuntime();
    runtime.services.network.isConnected = false;
    await renderApp(runtime);
    await pressButton('Pick a station');
    await typeText('Station name, state or ID', '1630000');
    await pressButton(/^Apra Harbor/);
  });

  it('labels the height and all seven days as estimated', () => {
    expect(screen.getAllByText('Estimated')).toHaveLength(8);
  });

  it('names its time zone', () => {
    expect(screen.getByText(/Times in (ChST|GMT\+10)/)).toBeOnTheScreen();
  });
});

it('shows the chosen favourite on Today', async () => {
  await renderApp(await addFreshFavourite(await launchWithFavourite(), '8729840'));
  await openTab('Tides');
  await pressButton(/^Pensacola, FL/);

  await pressButton('Show on Today');
  await pressButton('Back');
  await openTab('Today');

  expect(screen.getByText('Pensacola, FL')).toBeOnTheScreen();
});

describe('reminders', () => {
  let runtime;

  beforeEach(async () => {
    runtime = await launchWithFavourite();
    await saveTideReminder(runtime, createReminder());
  });

  it('are removed with their favourite', async () => {
    await openStation(runtime);

    await pressButton('Remove Newport from favorites');
    await pressButton('Remove');

    expect(runtime.services.notifications.listPending()).toEqual([]);
  });

  it('stay off, with the reason, when the permission is denied', async () => {
    await openStation(runtime);
    await pressButton('Reminders');
    await pressControl('switch', 'High tide reminder');
    runtime.services.notifications.isGranted = false;

    await pressControl('switch', 'High tide reminder');

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  it('refuse a lead of more than 180 minutes', async () => {
    await openStation(runtime);
    await pressButton('Reminders');
    await pressButton(/^High tide/);

    await typeText('Minutes ahead', '181');
    await pressButton('Save reminder');

    expect(screen.getByText('Enter whole minutes from 0 to 180.')).toBeOnTheScreen();
  });

  it('lead to the exact-alarm setting where the phone has one', async () => {
    runtime.services.notifications.openExactAlarmSettings = jest.fn();
    await openStation(runtime);
    await pressButton('Reminders');

    await pressButton('Allow');

    expect(runtime.services.notifications.openExactAlarmSettings).toHaveBeenCalled();
  });

  it('open the station when their notification launches the app', async () => {
    const { notifications } = runtime.services;
    notifications.tapNotification(notifications.listPending()[0].id);

    await renderApp(runtime);

    expect(screen.getByText('7-day outlook')).toBeOnTheScreen();
  });
});
