import { listSpotPins, saveSpot } from './spotRepository';
import { createSpot } from '../../../test/factories/records';
import { launchRuntime } from '../../../test/launchRuntime';

it.each([
  [[-72, 50, -71, 53], [-71.5]],
  [
    [179, 50, 181, 53],
    [-179.5, 179.5],
  ],
  [
    [-200, 50, 200, 53],
    [-179.5, -71.5, 179.5],
  ],
])('the bounds %j contain the longitudes %j', async (bounds, expectedLongitudes) => {
  const { database } = await launchRuntime();
  for (const lon of [-179.5, -71.5, 179.5]) {
    await database.write((session) => saveSpot(session, createSpot({ lat: 52, lon })));
  }

  const pins = await database.read((session) => listSpotPins(session, bounds));

  expect(pins.map((pin) => pin.lon)).toEqual(expectedLongitudes);
});
