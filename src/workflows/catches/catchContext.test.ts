import { deriveContextFromTime, deriveSpotAndTide } from './catchContext';
import { createFix, HARBOR, NOW_MS } from '../../../test/factories/fixes';
import { createCatch, createSpot } from '../../../test/factories/records';
import { launchWithFavourite, NEWPORT_ID } from '../../../test/factories/tides';
import { recordTrip } from '../../../test/launchRuntime';
import { saveSpot } from '../../features/spots/spotRepository';
import { movePosition } from '../../lib/geo';
import { HOUR_MS } from '../../lib/time';

let runtime;

beforeEach(async () => {
  runtime = await launchWithFavourite();
});

it.each([
  ['20 km from the favourite', { lat: 41.36, lon: -71.48 }, NEWPORT_ID],
  ['at Key West', { lat: 24.555, lon: -81.808 }, '8724580'],
  ['on an inland lake', { lat: 38.2, lon: -92.7 }, null],
  ['without a position', {}, NEWPORT_ID],
])('chooses the station for a catch %s', async (_description, position, expectedId) => {
  expect((await deriveSpotAndTide(runtime, createCatch(position))).tideStationId).toBe(expectedId);
});

it.each([
  [99, 'ledge'],
  [101, null],
])('links a spot %d m away as %s', async (distanceM, expectedId) => {
  await runtime.database.write((session) =>
    saveSpot(session, createSpot({ id: 'ledge', ...movePosition(HARBOR, distanceM, 45) })),
  );

  expect((await deriveSpotAndTide(runtime, createCatch(HARBOR))).waypointId).toBe(expectedId);
});

describe('a change of time', () => {
  let tripId;

  beforeEach(async () => {
    tripId = await recordTrip(runtime, { distanceM: 1500, speedMs: 5 });
  });

  it('takes the trip, and the position on its track', async () => {
    const changes = await deriveContextFromTime(
      runtime,
      createCatch({ caughtAtMs: NOW_MS + 103_000 }),
    );

    expect(changes).toMatchObject({
      tripId,
      lat: expect.closeTo(createFix({ northM: 500 }).lat, 6),
    });
  });

  it('unlinks a trip that was not underway', async () => {
    expect(
      (await deriveContextFromTime(runtime, createCatch({ tripId, caughtAtMs: NOW_MS - HOUR_MS })))
        .tripId,
    ).toBeNull();
  });

  it('leaves the parts that the user edited', async () => {
    const record = createCatch({
      caughtAtMs: NOW_MS + 103_000,
      editedParts: ['position', 'spot', 'tide', 'trip'],
    });

    expect({ ...record, ...(await deriveContextFromTime(runtime, record)) }).toEqual(record);
  });
});
