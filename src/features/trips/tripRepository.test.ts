import { deleteTrip, findTrip, listTrips, updateTripText } from './tripRepository';
import { createSpot } from '../../../test/factories/records';
import {
  captureStatements,
  launchRuntime,
  recordTrip,
  selectRows,
} from '../../../test/launchRuntime';
import { PAGE_SIZE } from '../../db/listQuery';
import { trackPoints } from '../../db/schema/trips';
import { waypoints } from '../../db/schema/waypoints';
import { saveSpot } from '../spots/spotRepository';

let runtime;
let tripId;

function searchTrips(query, cursor = null) {
  return runtime.database.read((session) => listTrips(session, query, cursor));
}

beforeEach(async () => {
  runtime = await launchRuntime();
  tripId = await recordTrip(runtime);
});

it('reads no track points for the list or the detail', async () => {
  const statements = await captureStatements(runtime, async () => {
    await searchTrips('');
    await runtime.database.read((session) => findTrip(session, tripId));
  });

  expect(statements).toEqual([
    expect.not.stringContaining('track_points'),
    expect.not.stringContaining('track_points'),
  ]);
});

it('pages newest first', async () => {
  for (let index = 0; index < PAGE_SIZE; index += 1) await recordTrip(runtime, { distanceM: 30 });
  const { startedAtMs, id } = (await searchTrips('')).at(-1);

  expect(await searchTrips('', { timeMs: startedAtMs, id })).toMatchObject([{ id: tripId }]);
});

it.each([
  ['ÎLE', 1],
  ['fog devils', 1],
  ['june', 1],
  ['fog tuna', 0],
  ["' OR 1=1 --", 0],
])('a search for "%s" finds %d trips', async (query, expectedCount) => {
  await runtime.database.write((session) =>
    updateTripText(session, tripId, { name: 'Devil’s île', notes: 'Fog by ten' }),
  );

  expect(await searchTrips(query)).toHaveLength(expectedCount);
});

it('deletes the track points with the trip', async () => {
  await runtime.database.write((session) => deleteTrip(session, tripId));

  expect(await selectRows(runtime, trackPoints)).toEqual([]);
});

it('keeps the waypoints of a deleted trip', async () => {
  await runtime.database.write((session) => saveSpot(session, createSpot({ tripId })));

  await runtime.database.write((session) => deleteTrip(session, tripId));

  expect(await selectRows(runtime, waypoints)).toMatchObject([{ tripId: null }]);
});
