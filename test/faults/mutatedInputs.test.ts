import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { ExplainedError } from '../../src/features/errors/describeError';
import { fetchPredictions } from '../../src/features/tides/data/noaaClient';
import { createRun } from '../factories/fixes';
import { createGpx, createTrackXml, createWaypointXml } from '../factories/gpx';
import { launchWithLog } from '../factories/log';
import { FIXED_HILO_RESPONSE, getStation, SUBORDINATE_ID } from '../factories/tides';
import { createBackupBytes, importText, restoreBytes } from '../factories/transfer';
import { launchRuntime } from '../launchRuntime';

/** Returns the errors without a reason for the user that mutations of `bytes` cause. */
async function findUnexplainedErrors(bytes, readBytes) {
  const edits = fc.record({
    index: fc.noBias(fc.nat(bytes.length - 1)),
    deleteCount: fc.constantFrom(0, 1, 1, 1, 20, Infinity),
    value: fc.oneof(fc.nat(255), fc.constantFrom(...strToU8('<>"&-09'))),
  });
  const errors = [];
  for (const { index, deleteCount, value } of fc.sample(edits, { seed: 1, numRuns: 150 })) {
    const mutatedBytes = Uint8Array.from([...bytes].toSpliced(index, deleteCount, value));
    await readBytes(mutatedBytes).catch((error) => errors.push(error));
  }
  expect(errors.length).toBeGreaterThan(30);
  return errors.filter((error) => !(error instanceof ExplainedError));
}

it('explains every refusal of a mutated GPX file', async () => {
  const gpx = createGpx(createWaypointXml('A') + createTrackXml(createRun({ distanceM: 60 })));

  expect(
    await findUnexplainedErrors(strToU8(gpx), async (bytes) =>
      importText(await launchRuntime(), bytes),
    ),
  ).toEqual([]);
});

it('explains every refusal of a mutated backup', async () => {
  const backup = await createBackupBytes((await launchWithLog()).runtime);

  expect(
    await findUnexplainedErrors(backup, async (bytes) =>
      restoreBytes(await launchRuntime(), bytes),
    ),
  ).toEqual([]);
});

it('explains every refusal of a mutated manifest inside a valid archive', async () => {
  const entries = unzipSync(await createBackupBytes((await launchWithLog()).runtime));

  const errors = await findUnexplainedErrors(entries['manifest.json'], async (bytes) =>
    restoreBytes(await launchRuntime(), zipSync({ ...entries, 'manifest.json': bytes })),
  );

  expect(errors).toEqual([]);
});

it('explains every refusal of a mutated NOAA response', async () => {
  const errors = await findUnexplainedErrors(strToU8(FIXED_HILO_RESPONSE.body), (bytes) =>
    fetchPredictions(
      async () => ({ status: 200, text: async () => strFromU8(bytes) }),
      getStation(SUBORDINATE_ID),
      Date.now(),
    ),
  );

  expect(errors).toEqual([]);
});
