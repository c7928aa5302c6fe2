import fc from 'fast-check';
import { parse } from 'papaparse';

import { exportRecords, exportTripGpx } from './exportRecords';
import { createRun, HARBOR } from '../../../test/factories/fixes';
import { launchWithLog } from '../../../test/factories/log';
import { addCatch, createSpot } from '../../../test/factories/records';
import { exportText, ignoreProgress, importText } from '../../../test/factories/transfer';
import {
  deliverFixes,
  launchRuntime,
  listFiles,
  recordTrip,
  selectRows,
} from '../../../test/launchRuntime';
import { trips } from '../../db/schema/trips';
import { waypoints } from '../../db/schema/waypoints';
import { saveSpot } from '../../features/spots/spotRepository';
import { getDistanceM } from '../../lib/geo';
import { setDemoMode } from '../demo/demoMode';

const USER_TEXT = fc
  .string({ unit: fc.constantFrom(...'a é🐟,;"\'<>&%\\]', '&amp;'), minLength: 1, maxLength: 10 })
  .map((text) => `a${text}a`);
let runtime;

async function exportRows(dataSet, selection?) {
  return parse(await exportText(runtime, dataSet, 'csv', selection), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

function addSpot(overrides) {
  return runtime.database.write((session) => saveSpot(session, createSpot(overrides)));
}

beforeEach(async () => {
  runtime = await launchRuntime();
});

describe('GPX', () => {
  it('measures within 1% of an unpaused 9 km trip', async () => {
    await recordTrip(runtime, { distanceM: 9000 });

    const points = [
      ...(await exportText(runtime, 'trips', 'gpx')).matchAll(/<trkpt lat="(.+?)" lon="(.+?)"/g),
    ].map(([, lat, lon]) => ({ lat: +lat, lon: +lon }));

    expect(
      points
        .slice(1)
        .reduce((totalM, point, index) => totalM + getDistanceM(points[index], point), 0),
    ).toBeCloseTo(9000, -2);
  });

  it('escapes the name "Reef & <Bar>" and drops control characters', async () => {
    await addSpot({ name: 'Reef & <Bar>\u0000' });

    expect(await exportText(runtime, 'spots', 'gpx')).toContain(
      '<name>Reef &amp; &lt;Bar&gt;</name>',
    );
  });

  it('puts the waypoints and catches of a trip before its track', async () => {
    const gpx = await exportText((await launchWithLog()).runtime, 'trips', 'gpx');

    expect(gpx.match(/(?<=<name>)[^<]+/g)).toEqual(['The ledge', 'Tautog', 'Morning trip']);
  });

  it('gives back any spot when imported on another phone', async () => {
    const spots = fc.record({
      name: USER_TEXT,
      notes: USER_TEXT.map((text) => `Note\n${text}`),
      category: fc.constantFrom(...waypoints.category.enumValues),
    });

    await fc.assert(
      fc.asyncProperty(spots, async (spot) => {
        const otherPhone = await launchRuntime();
        await addSpot({ ...spot, id: 'spot' });
        await importText(otherPhone, await exportText(runtime, 'spots', 'gpx'));
        expect(await selectRows(otherPhone, waypoints)).toMatchObject([{ ...spot, ...HARBOR }]);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it('keeps a trip’s name out of the file’s path', async () => {
    await exportTripGpx(
      runtime,
      {
        id: await recordTrip(runtime),
        name: '../Île #2: 50%?',
        startedAtMs: Date.now(),
        isDemo: false,
      },
      ignoreProgress,
    );

    expect(listFiles(runtime)).toEqual(['exports/Wakeline Île 2 50 2027-06-12.gpx']);
  });
});

describe('CSV', () => {
  it('has separate numeric coordinates, and units in the headers', async () => {
    await addCatch(runtime, { ...HARBOR, lengthM: 0.508, tideHeightM: -0.3048 });

    expect(await exportRows('catches')).toMatchObject([
      { Latitude: '41.4835', Longitude: '-71.3215', 'Length (in)': '20', 'Tide height (ft)': '-1' },
    ]);
  });

  it('writes local times with their offset', async () => {
    await addCatch(runtime);

    const [{ Time }] = await exportRows('catches');

    expect([Time.slice(0, 19), Date.parse(Time)]).toEqual(['2027-06-12T09:41:00', Date.now()]);
  });

  it('starts with a byte-order mark, for accents in Excel', async () => {
    expect(await exportText(runtime, 'spots', 'csv')).toMatch(/^\ufeffName,/);
  });

  it('keeps a formula as text', async () => {
    await addSpot({ notes: '=1+1\nsecond line' });

    expect(await exportRows('spots')).toMatchObject([{ Notes: "'=1+1\nsecond line" }]);
  });

  it('gives back any other text', async () => {
    await fc.assert(
      fc.asyncProperty(USER_TEXT, async (text) => {
        await addSpot({ id: 'spot', name: text, notes: `${text}\n${text}` });
        expect(await exportRows('spots')).toMatchObject([
          { Name: text, Notes: `${text}\n${text}` },
        ]);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('selection', () => {
  it('includes the whole of the first and the last day', async () => {
    const midnightMs = new Date(2027, 5, 10).getTime();
    const nextMidnightMs = new Date(2027, 5, 11).getTime();
    for (const [species, caughtAtMs] of Object.entries({
      Before: midnightMs - 1,
      First: midnightMs,
      Last: nextMidnightMs - 1,
      After: nextMidnightMs,
    })) {
      await addCatch(runtime, { species, caughtAtMs });
    }

    expect(
      await exportRows('catches', { fromDate: '2027-06-10', toDate: '2027-06-10' }),
    ).toMatchObject([{ Species: 'First' }, { Species: 'Last' }]);
  });

  it('pages through records that share one timestamp', async () => {
    for (let index = 0; index < 120; index += 1) await addSpot({ name: `Spot ${index}` });

    expect(new Set((await exportRows('spots')).map(({ Name }) => Name)).size).toBe(120);
  });

  it('never mixes demo records into real ones', async () => {
    await setDemoMode(runtime, true);
    await addCatch(runtime);

    expect(await exportRows('catches')).toHaveLength(1);
  });
});

describe('PDF', () => {
  it('has the boat’s name, a drawing of the route and the thumbnail of a catch', async () => {
    expect(await exportText((await launchWithLog()).runtime, 'trips', 'pdf')).toMatch(
      /<h1>Heron.*<path d="M.*data:image\/jpeg;base64,/s,
    );
  });

  it('leaves out a missing photo file', async () => {
    await addCatch(runtime, { photoPath: 'photos/missing.jpg' });

    expect(await exportText(runtime, 'catches', 'pdf')).not.toContain('<img');
  });

  it('keeps markup in notes as text', async () => {
    await addSpot({ notes: '<script>' });

    expect(await exportText(runtime, 'spots', 'pdf')).toContain('&lt;script&gt;');
  });

  it('asks for a shorter date range above 500 catches', async () => {
    for (let index = 0; index <= 500; index += 1) await addCatch(runtime);

    await expect(exportText(runtime, 'catches', 'pdf')).rejects.toMatchObject({
      reason: expect.stringContaining('shorter date range'),
    });
  });
});

describe('while it runs', () => {
  const selection = { dataSet: 'trips', isDemo: false };

  it('lets recording continue', async () => {
    await recordTrip(runtime);
    await runtime.tripRecorder.startTrip();
    const fixes = createRun({ distanceM: 300 });

    await exportRecords(runtime, selection, 'gpx', () => deliverFixes(runtime, fixes));

    expect((await selectRows(runtime, trips))[1].distanceM).toBeCloseTo(300, 0);
  });

  it('leaves no file when cancelled', async () => {
    await recordTrip(runtime);

    await expect(
      exportRecords(runtime, selection, 'gpx', () => Promise.reject(new Error('Cancelled'))),
    ).rejects.toThrow('Cancelled');

    expect(listFiles(runtime)).toEqual([]);
  });
});
