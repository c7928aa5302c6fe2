import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { HOUR_MS } from '../../src/lib/time';
import { setDemoMode } from '../../src/workflows/demo/demoMode';
import { createRun, NOW_MS } from '../factories/fixes';
import { createGpx, createTrackXml, createWaypointXml } from '../factories/gpx';
import { dumpDatabase, launchWithLog } from '../factories/log';
import { addCatchWithPhoto } from '../factories/records';
import { addFreshFavourite, SUBORDINATE_ID } from '../factories/tides';
import { createBackupBytes } from '../factories/transfer';
import {
  createTestServices,
  deliverFixes,
  launchRuntime,
  listFiles,
  recordTrip,
} from '../launchRuntime';
import { openTab, pressButton, renderApp } from '../renderApp';

/** Each prepares the phone and the screen, and returns the name of the button that commits. */
const SCENARIOS = {
  async 'End trip'(runtime) {
    await runtime.tripRecorder.startTrip();
    await deliverFixes(runtime, createRun());
    await renderApp(runtime);
    await openTab('Map');
    await pressButton('End trip');
    return 'End trip';
  },
  async 'adding a photo'(runtime) {
    await renderApp(runtime);
    await pressButton('Add catch');
    return 'Choose from library';
  },
  async 'saving a catch with a photo'(runtime) {
    await pressButton(await SCENARIOS['adding a photo'](runtime));
    return 'Save catch';
  },
  async 'a tide refresh'(runtime) {
    await addFreshFavourite(runtime, SUBORDINATE_ID);
    jest.setSystemTime(NOW_MS + 10 * HOUR_MS);
    await renderApp(runtime);
    await pressButton(/^Cedar Run/);
    return 'Refresh';
  },
  async 'deleting a trip'(runtime) {
    await addCatchWithPhoto(runtime, { id: 'catch', tripId: await recordTrip(runtime) });
    await renderApp(runtime);
    await openTab('Logbook');
    await pressButton(/^Morning trip/);
    await pressButton('Delete trip');
    return 'Delete trip and its catch';
  },
  async 'turning the demo off'(runtime) {
    runtime.services.network.isConnected = false;
    await setDemoMode(runtime, true);
    await renderApp(runtime);
    return 'Exit demo';
  },
  async 'an import'(runtime) {
    runtime.services.sharing.pickedBytes = strToU8(
      createGpx(createWaypointXml('A') + createTrackXml(createRun())),
    );
    await renderApp(runtime);
    await openTab('Logbook');
    await pressButton('Import GPX');
    return 'Import';
  },
  async 'a restore'(runtime) {
    backupBytes ??= await createBackupBytes((await launchWithLog()).runtime);
    runtime.services.sharing.pickedBytes = backupBytes;
    runtime.services.network.isConnected = false;
    await renderApp(runtime);
    await openTab('Boat');
    await pressButton('Settings');
    await pressButton(/^Backup and restore/);
    await pressButton(/^Restore from a backup/);
    return 'Restore';
  },
};
let backupBytes;

async function prepareScenario(name) {
  jest.setSystemTime(NOW_MS);
  const services = createTestServices();
  let idCount = 0;
  services.system.createUuid = () => `id-${(idCount += 1)}`;
  const runtime = await launchRuntime(services);
  const buttonName = await SCENARIOS[name](runtime);
  // Every attempt creates the same IDs, so that their results can be compared.
  const firstIdCount = idCount;
  return { runtime, buttonName, resetIds: () => (idCount = firstIdCount) };
}

async function readData(runtime) {
  return [
    await dumpDatabase(runtime),
    listFiles(runtime).filter((path) => !path.startsWith('tmp/')),
  ];
}

/** Fails the statement or file write with `faultIndex`, up to and including the first COMMIT. */
async function pressWithFault({ sqlite, files }, buttonName, faultIndex) {
  let operationIndex = -1;
  let hasCommitted = false;
  function countOperation(source?) {
    if (hasCommitted) return;
    operationIndex += 1;
    if (operationIndex === faultIndex) throw new Error('disk I/O error');
    hasCommitted = source === 'COMMIT';
  }

  sqlite.onStatement = countOperation;
  files.onWrite = countOperation;
  await pressButton(buttonName);
  sqlite.onStatement = null;
  files.onWrite = null;
  return operationIndex >= faultIndex;
}

it.each(Object.keys(SCENARIOS))(
  '%s changes nothing when any one step fails, and Retry completes it',
  async (name) => {
    const faultless = await prepareScenario(name);
    await pressButton(faultless.buttonName);
    const dataAfter = await readData(faultless.runtime);
    screen.unmount();

    const { runtime, buttonName, resetIds } = await prepareScenario(name);
    const dataBefore = await readData(runtime);
    let faultIndex = 0;
    while (
      await pressWithFault(runtime.services, faultIndex === 0 ? buttonName : 'Retry', faultIndex)
    ) {
      expect(screen.getByText('disk I/O error')).toBeOnTheScreen();
      expect(await readData(runtime)).toEqual(dataBefore);
      resetIds();
      faultIndex += 1;
    }

    expect(faultIndex).toBeGreaterThan(1);
    expect(await readData(runtime)).toEqual(dataAfter);
  },
);

it.each([
  ['deleting a trip', 'files', 'deletePath'],
  ['turning the demo off', 'keyValue', 'setItem'],
  ['turning the demo off', 'notifications', 'listPendingIds'],
  ['a tide refresh', 'notifications', 'listPendingIds'],
  ['a restore', 'keyValue', 'setItem'],
  ['a restore', 'notifications', 'listPendingIds'],
])('%s recovers on Retry when %s.%s fails after the commit', async (name, service, method) => {
  const { runtime, buttonName } = await prepareScenario(name);
  const fault = jest.spyOn(runtime.services[service], method).mockImplementation(() => {
    throw new Error('disk I/O error');
  });
  await pressButton(buttonName);
  fault.mockRestore();
  const retriedMethod = jest.spyOn(runtime.services[service], method);

  await pressButton('Retry');

  expect(retriedMethod).toHaveBeenCalled();
  expect(runtime.failures.getState().failures).toEqual([]);
});
