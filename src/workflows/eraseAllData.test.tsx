import { screen } from '@testing-library/react-native';

import { eraseAllData } from './eraseAllData';
import { createFixesAt, HARBOR } from '../../test/factories/fixes';
import { dumpDatabase, launchWithLog } from '../../test/factories/log';
import { deliverFixes, flushPromises, launchRuntime, listFiles } from '../../test/launchRuntime';
import { openTab, pressButton, renderApp } from '../../test/renderApp';
import { getAreaBounds } from '../features/offlineMaps/mapArea';

describe('erasing during a trip and an alarm', () => {
  let runtime;

  beforeEach(async () => {
    ({ runtime } = await launchWithLog());
    runtime.services.files.createWriter('exports/trips.csv').close();
    await runtime.mapDownloader.downloadArea({ name: 'Newport', bounds: getAreaBounds(HARBOR) });
    await runtime.tripRecorder.startTrip();
    await runtime.anchorMonitor.startWatch({ anchor: HARBOR, radiusM: 40 }, null);
    await deliverFixes(runtime, createFixesAt([50, 60, 70]));
    await eraseAllData(runtime);
    await flushPromises();
  });

  it('leaves the database of a new install', async () => {
    expect(await dumpDatabase(runtime)).toEqual(await dumpDatabase(await launchRuntime()));
  });

  it('leaves no file or offline map', () => {
    expect([...listFiles(runtime), ...runtime.services.offlineMaps.packs]).toEqual([]);
  });

  it('leaves no notification', () => {
    const { notifications } = runtime.services;

    expect([...notifications.listPending(), ...notifications.listDelivered()]).toEqual([]);
  });

  it('stops the GPS and the alarm', () => {
    expect(runtime.services).toMatchObject({
      alarm: { isSounding: false },
      location: { isTaskRunning: false },
    });
  });
});

it('returns to the first run, and then shows nothing of the old log', async () => {
  await renderApp((await launchWithLog()).runtime);
  await openTab('Boat');
  await pressButton('Settings');

  await pressButton('Erase all data');
  await pressButton('Erase everything');
  await pressButton('Start empty');

  expect(screen.getByText('Pick a station')).toBeOnTheScreen();
});
