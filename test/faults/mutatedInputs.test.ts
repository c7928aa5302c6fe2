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

/** Expects mutations of `bytes` to be refused, each with a reason for the user. */
async function expectExplainedRefusals(bytes, readBytes) {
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
  expect(errors.filter((error) => !(error instanceof ExplainedError))).toEqual([]);
}

it('explains every refusal of a mutated GPX file', async () => {
  const gpx = createGpx(createWaypointXml('A') + createTrackXml(createRun({ distanceM: 60 })));

  await expectExplainedRefusals(strToU8(gpx), async (bytes) =>
    importText(await launchRuntime(), bytes),
  );
});

it('explains every refusal of a mutated backup', async () => {
  const backup = await createBackupBytes((await launchWithLog()).runtime);

  await expectExplainedRefusals(backup, async (bytes) =>
    restoreBytes(await launchRuntime(), bytes),
  );
});

it.each(['manifest', 'trips', 'tracks', 'spots', 'catches', 'maintenance'])(
  'explains every refusal of mutated %s inside a valid archive',
  async (pathPrefix) => {
    const entries = unzipSync(await createBackupBytes((await launchWithLog()).runtime));
    const path = Object.keys(entries).find((entryPath) => entryPath.startsWith(pathPrefix));

    await expectExplainedRefusals(entries[path], async (bytes) =>
      restoreBytes(await launchRuntime(), zipSync({ ...entries, [path]: bytes })),
    );
  },
);

it('explains every refusal of a mutated NOAA response', async () => {
  await expectExplainedRefusals(strToU8(FIXED_HILO_RESPONSE.body), (bytes) =>
    fetchPredictions(
      async () => ({ status: 200, text: async () => strFromU8(bytes) }),
      getStation(SUBORDINATE_ID),
      Date.now(),
    ),
  );
});
