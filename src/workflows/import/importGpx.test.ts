import { createFix, createRun, HARBOR, NOW_MS } from '../../../test/factories/fixes';
import { createGpx, createTrackXml, createWaypointXml } from '../../../test/factories/gpx';
import { addCatch } from '../../../test/factories/records';
import { exportText, importText } from '../../../test/factories/transfer';
import { launchRuntime, recordTrip, selectRows } from '../../../test/launchRuntime';
import { trips } from '../../db/schema/trips';
import { waypoints } from '../../db/schema/waypoints';
import { HOUR_MS } from '../../lib/time';

const ONE_WAYPOINT = createGpx(createWaypointXml('Île &amp; Bar'));
let runtime;

beforeEach(async () => {
  runtime = await launchRuntime();
});

it('stores 300 waypoints once, and reports 300 as skipped the second time', async () => {
  const gpx = createGpx(
    Array.from({ length: 300 }, (_, index) =>
      createWaypointXml(`WP${index}`, '', 41 + index / 1000),
    ).join(''),
  );
  await importText(runtime, gpx);

  const report = await importText(runtime, gpx);

  expect(await selectRows(runtime, waypoints)).toHaveLength(300);
  expect(report).toMatchObject({
    spotCount: 0,
    findings: [{ kind: 'duplicateSpots', count: 300 }],
  });
});

it('recognises its own export of a trip as a duplicate', async () => {
  await recordTrip(runtime);

  expect(await importText(runtime, await exportText(runtime, 'trips', 'gpx'))).toMatchObject({
    tripCount: 0,
    findings: [{ kind: 'duplicateTrips' }],
  });
});

it('makes no spot of a catch in its own export', async () => {
  await addCatch(runtime, { ...HARBOR, caughtAtMs: NOW_MS + 123 });

  expect(await importText(runtime, await exportText(runtime, 'catches', 'gpx'))).toMatchObject({
    spotCount: 0,
    findings: [{ kind: 'loggedCatches' }],
  });
});

it('treats the gap between two segments as a pause', async () => {
  await importText(
    runtime,
    createGpx(
      createTrackXml(
        createRun({ distanceM: 600 }),
        createRun({ distanceM: 600, fromNorthM: 3000, afterMs: NOW_MS + HOUR_MS }),
      ),
    ),
  );

  expect(await selectRows(runtime, trips)).toMatchObject([
    { name: 'Track', distanceM: expect.closeTo(1200, -2), durationSec: 240 },
  ]);
});

it('counts no distance from a segment of one point', async () => {
  await importText(
    runtime,
    createGpx(createTrackXml([createFix({ northM: -100 })], createRun({ distanceM: 600 }))),
  );

  expect(await selectRows(runtime, trips)).toMatchObject([{ distanceM: expect.closeTo(600, -1) }]);
});

it('reports the same in a preview, which stores nothing', async () => {
  const gpx = createGpx(
    createWaypointXml('A') + createWaypointXml('A') + createTrackXml(createRun()),
  );

  const preview = await importText(runtime, gpx, 'preview');

  expect(await importText(runtime, gpx)).toEqual(preview);
});

it.each([
  ['a byte-order mark and CRLF', `\ufeff${ONE_WAYPOINT.replaceAll('\n', '\r\n')}`],
  ['a blank first line', `\n${ONE_WAYPOINT}`],
  ['an unescaped ampersand', ONE_WAYPOINT.replace('&amp;', '&')],
  ['CDATA', ONE_WAYPOINT.replace('Île &amp; Bar', '<![CDATA[Île & Bar]]>')],
  ['a decimal comma', ONE_WAYPOINT.replace('41.5', '41,5')],
  [
    'an extension with a name of its own',
    ONE_WAYPOINT.replace('</wpt>', '<extensions><x:name>No</x:name></extensions></wpt>'),
  ],
  [
    'an entity across two chunks',
    ONE_WAYPOINT.replace('<wpt', `${' '.repeat(32_765 - ONE_WAYPOINT.indexOf('&'))}<wpt`),
  ],
])('reads a file with %s', async (_description, gpx) => {
  await importText(runtime, gpx);

  expect(await selectRows(runtime, waypoints)).toMatchObject([{ name: 'Île & Bar', lat: 41.5 }]);
});

it.each(['2020-06-01T14:00:00Z', '2020-06-01T10:00:00.000000-04:00', '2020-06-01 14:00:00'])(
  'reads the time %s',
  async (time) => {
    await importText(runtime, createGpx(createWaypointXml('A', `<time>${time}</time>`)));

    expect(await selectRows(runtime, waypoints)).toMatchObject([
      { createdAtMs: Date.UTC(2020, 5, 1, 14) },
    ]);
  },
);

it.each([
  ['wreck', 'hazard'],
  ['Boat Ramp', 'ramp'],
  ['diamond 1', 'spot'],
])('maps the symbol "%s" to %s', async (symbol, category) => {
  await importText(runtime, createGpx(createWaypointXml('A', `<sym>${symbol}</sym>`)));

  expect(await selectRows(runtime, waypoints)).toMatchObject([{ category }]);
});

it('keeps a name over 60 characters whole in the notes', async () => {
  await importText(runtime, createGpx(createWaypointXml('x'.repeat(61))));

  expect(await selectRows(runtime, waypoints)).toMatchObject([
    { name: `${'x'.repeat(59)}…`, notes: 'x'.repeat(61) },
  ]);
});

it.each([
  ['plannedRoutes', '<rte><name>A</name><rtept lat="41" lon="-71"/></rte>'],
  ['untimedTracks', '<trk><name>A</name><trkseg><trkpt lat="41" lon="-71"/></trkseg></trk>'],
  ['invalidCoordinates', createWaypointXml('A', '', 91)],
])('names what it leaves out as %s', async (kind, content) => {
  expect((await importText(runtime, createGpx(content))).findings).toEqual([
    { kind, count: 1, exampleNames: ['A'] },
  ]);
});

it.each([
  ['KML', '<kml></kml>', 'isn’t a GPX file'],
  ['CSV', 'name,lat,lon\nA,41,-71', 'isn’t a GPX file'],
  ['an empty file', '', 'isn’t a GPX file'],
  ['a truncated file', ONE_WAYPOINT.slice(0, -7), 'ends too early'],
  ['a mismatched tag', createGpx(`${createWaypointXml('A')}<wpt></trk>`), 'line 3'],
  ['Latin-1', new Uint8Array(Buffer.from(ONE_WAYPOINT, 'latin1')), 'UTF-8'],
  ['over 100 MB', { length: 100e6 + 1 }, 'limit of 100 MB'],
])('refuses %s and changes nothing', async (_description, content, expectedReason) => {
  await expect(importText(runtime, content)).rejects.toMatchObject({
    reason: expect.stringContaining(expectedReason),
  });

  expect(await selectRows(runtime, waypoints)).toEqual([]);
});

it('asks the user to end a running trip first', async () => {
  await runtime.tripRecorder.startTrip();

  await expect(importText(runtime, ONE_WAYPOINT)).rejects.toMatchObject({
    reason: expect.stringContaining('End your trip'),
  });
});
