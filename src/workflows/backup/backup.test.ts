import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createBoat, dumpDatabase, launchWithLog } from '../../../test/factories/log';
import { addCatch, addCatchWithPhoto, createSpot } from '../../../test/factories/records';
import { createBackupBytes, restoreBytes } from '../../../test/factories/transfer';
import { launchRuntime, listFiles, recordTrip, selectRows } from '../../../test/launchRuntime';
import { catches } from '../../db/schema/catches';
import { waypoints } from '../../db/schema/waypoints';
import { saveBoat } from '../../features/boat/boatRepository';
import { deleteChecklistEntry } from '../../features/checklist/checklistRepository';
import { saveSpot } from '../../features/spots/spotRepository';
import { setDemoMode } from '../demo/demoMode';
import { eraseAllData } from '../eraseAllData';

async function launchWithSpots(spots) {
  const runtime = await launchRuntime();
  for (const spot of spots)
    await runtime.database.write((session) => saveSpot(session, createSpot(spot)));
  return runtime;
}

/** Row order, the ID of a track point and the tide cache are not part of the log. */
async function readLog(runtime) {
  const { track_points: points, ...tables } = await dumpDatabase(runtime);
  const { appearance, lengthUnit } = runtime.settings.getState();
  return {
    tables: Object.values({ ...tables, tide_caches: [], tide_predictions: [] }).map((rows) =>
      rows.map((row) => JSON.stringify({ ...row, notificationIds: null })).sort(),
    ),
    points: points.map((point) => ({ ...point, id: null })),
    photos: [...runtime.services.files.contents]
      .filter(([path]) => path.startsWith('photos/'))
      .sort(),
    nextNotifications: runtime.services.notifications.listPending().slice(0, 10),
    settings: { appearance, lengthUnit },
  };
}

it('gives back the same log after backup, erase and restore', async () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 12 });
  const degrees = fc.integer({ min: 1, max: 89e7 }).map((value) => value / 1e7);
  const logs = fc.record({
    distancesM: fc.array(fc.integer({ min: 30, max: 18_000 }), { maxLength: 2 }),
    spots: fc.array(fc.record({ name: text, notes: text, lat: degrees, lon: degrees }), {
      maxLength: 4,
    }),
    records: fc.array(
      fc.record({
        species: text,
        notes: text,
        weightKg: fc.option(fc.nat(1e6).map((grams) => grams / 1000)),
        isReleased: fc.boolean(),
      }),
      { maxLength: 4 },
    ),
  });

  await fc.assert(
    fc.asyncProperty(logs, async ({ distancesM, spots, records }) => {
      const { runtime, tripId } = await launchWithLog();
      for (const distanceM of distancesM) await recordTrip(runtime, { distanceM });
      for (const spot of spots)
        await runtime.database.write((session) => saveSpot(session, createSpot(spot)));
      for (const record of records) await addCatchWithPhoto(runtime, { ...record, tripId });
      await runtime.database.write((session) => deleteChecklistEntry(session, { id: 'initial-1' }));
      await runtime.settings.setPreference({ appearance: 'night' });
      const logBefore = await readLog(runtime);

      const backup = await createBackupBytes(runtime);
      await eraseAllData(runtime);
      await restoreBytes(runtime, backup);

      expect(await readLog(runtime)).toEqual(logBefore);
    }),
    { seed: 1, numRuns: 10 },
  );
});

it('merges A and B on the phone with A and C in the backup, and keeps the phone’s A', async () => {
  const backup = await createBackupBytes(
    await launchWithSpots([
      { id: 'a', name: 'Old A' },
      { id: 'c', name: 'C' },
    ]),
  );
  const runtime = await launchWithSpots([
    { id: 'a', name: 'A' },
    { id: 'b', name: 'B' },
  ]);

  await restoreBytes(runtime, backup);

  expect((await selectRows(runtime, waypoints)).map(({ name }) => name)).toEqual(['A', 'B', 'C']);
});

it('leaves demo records out, and clears links to them', async () => {
  const source = await launchRuntime();
  await setDemoMode(source, true);
  await addCatch(source, { tripId: 'demo-trip-1' });
  const runtime = await launchRuntime();

  await restoreBytes(runtime, await createBackupBytes(source));

  expect(await selectRows(runtime, catches)).toMatchObject([{ species: 'Tautog', tripId: null }]);
});

it('backs up a catch whose photo file is missing', async () => {
  const source = await launchRuntime();
  await addCatch(source, { photoPath: 'photos/missing.jpg' });

  expect(await restoreBytes(await launchRuntime(), await createBackupBytes(source))).toMatchObject({
    newCounts: { catches: 1 },
  });
});

describe('on another phone', () => {
  let backup;
  let runtime;

  function rezipBackup(changeEntries) {
    const entries = unzipSync(backup);
    return zipSync(changeEntries(entries));
  }

  beforeEach(async () => {
    backup = await createBackupBytes((await launchWithLog()).runtime);
    runtime = await launchRuntime();
  });

  it('adds nothing the second time', async () => {
    await restoreBytes(runtime, backup);
    const logBefore = await readLog(runtime);

    await restoreBytes(runtime, backup);

    expect(await readLog(runtime)).toEqual(logBefore);
  });

  it('keeps the phone’s boat, which takes over the restored records', async () => {
    await runtime.database.write((session) => saveBoat(session, createBoat({ id: 'mine' })));

    await restoreBytes(runtime, backup);

    expect(await dumpDatabase(runtime)).toMatchObject({
      boats: [{ id: 'mine' }],
      trips: [{ boatId: 'mine' }],
      maintenance_entries: [{ boatId: 'mine' }],
    });
  });

  it('keeps settings that the user changed after the first run', async () => {
    await runtime.settings.updateSettings({ hasCompletedFirstRun: true });
    await runtime.settings.setPreference({ distanceUnit: 'km' });

    await restoreBytes(runtime, backup);

    expect(runtime.settings.getState().distanceUnit).toBe('km');
  });

  it('reads a backup that a desktop has unzipped and zipped again', async () => {
    const bytes = rezipBackup((entries) => ({
      Backup: { ...entries, '.DS_Store': strToU8('') },
      __MACOSX: { '._x': strToU8('') },
    }));

    expect((await restoreBytes(runtime, bytes)).newCounts).toEqual({
      trips: 1,
      catches: 1,
      spots: 1,
      maintenance: 1,
    });
  });

  it.each([
    ['a truncated archive', () => backup.slice(0, -30), 'cut short'],
    [
      'a changed byte in its last photo',
      () => backup.with(Buffer.from(backup).lastIndexOf('resized'), 0),
      'damaged',
    ],
    [
      'a missing entry',
      () => rezipBackup((entries) => Object.fromEntries(Object.entries(entries).slice(1))),
      'damaged',
    ],
    [
      'a newer version',
      () =>
        rezipBackup((entries) => ({
          'manifest.json': strToU8(
            strFromU8(entries['manifest.json']).replace('"version":1', '"version":2'),
          ),
        })),
      'newer version',
    ],
    [
      'an entry outside the expected paths',
      () => rezipBackup((entries) => ({ ...entries, 'photos/../x.jpg': strToU8('') })),
      'doesn’t belong',
    ],
    [
      'an entry over 32 MB',
      () =>
        rezipBackup((entries) => ({
          ...entries,
          'photos/x.jpg': [new Uint8Array(32e6 + 1), { level: 0 }],
        })),
      'limit of 32 MB',
    ],
  ])('refuses %s and changes nothing', async (_description, createBytes, expectedReason) => {
    const databaseBefore = await dumpDatabase(runtime);

    await expect(restoreBytes(runtime, createBytes())).rejects.toMatchObject({
      reason: expect.stringContaining(expectedReason),
    });

    expect(await dumpDatabase(runtime)).toEqual(databaseBefore);
    expect(listFiles(runtime)).toEqual([]);
  });

  it('refuses when there is too little free space', async () => {
    runtime.services.files.freeBytes = 100;

    await expect(restoreBytes(runtime, backup)).rejects.toMatchObject({
      reason: expect.stringContaining('is free'),
    });
  });
});
