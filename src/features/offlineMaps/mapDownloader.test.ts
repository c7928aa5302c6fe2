import { estimateSizeBytes, getAreaBounds, getPackStatus } from './mapArea';
import { createFix, HARBOR } from '../../../test/factories/fixes';
import { launchRuntime, restartRuntime } from '../../../test/launchRuntime';
import { DAY_MS } from '../../lib/time';

const AREA = { name: 'Newport', bounds: getAreaBounds(HARBOR) };
let runtime;

function listStatuses() {
  return runtime.mapDownloader.getState().packs.map((pack) => getPackStatus(pack, Date.now()));
}

beforeEach(async () => {
  runtime = await launchRuntime();
  await runtime.mapDownloader.downloadArea(AREA);
  await jest.advanceTimersByTimeAsync(7000);
});

it('estimates 35 to 45 MB for an area', () => {
  expect(estimateSizeBytes(AREA.bounds)).toBeGreaterThan(35e6);
  expect(estimateSizeBytes(AREA.bounds)).toBeLessThan(45e6);
});

it('is ready only when complete', async () => {
  expect(listStatuses()).toEqual(['downloading']);

  await jest.advanceTimersByTimeAsync(1000);
  expect(listStatuses()).toEqual(['ready']);
});

it('keeps nothing of a cancelled download', async () => {
  await runtime.mapDownloader.deletePack(runtime.mapDownloader.getState().packs[0].id);
  await jest.advanceTimersByTimeAsync(5000);

  expect(listStatuses()).toEqual([]);
});

it('pauses a stalled download, and says why', async () => {
  runtime.services.network.isConnected = false;

  await jest.advanceTimersByTimeAsync(46_000);

  expect(listStatuses()).toEqual(['incomplete']);
  expect(runtime.failures.getState().failures).toMatchObject([
    { reason: expect.stringContaining('45 seconds') },
  ]);
});

it.each([
  [true, 'ready'],
  [false, 'incomplete'],
])('after a kill with online=%s, ends up %s', async (isConnected, expectedStatus) => {
  runtime.services.offlineMaps.packs[0].state = 'inactive';
  runtime.services.network.isConnected = isConnected;

  runtime = await restartRuntime(runtime);
  await jest.advanceTimersByTimeAsync(5000);

  expect(listStatuses()).toEqual([expectedStatus]);
});

it('does not call a complete pack without tiles ready', () => {
  expect(
    getPackStatus({ state: 'complete', tileCount: 0, createdAtMs: Date.now() }, Date.now()),
  ).toBe('incomplete');
});

it('keeps a ready area that is chosen again', async () => {
  await jest.advanceTimersByTimeAsync(1000);

  await runtime.mapDownloader.downloadArea(AREA);

  expect(listStatuses()).toEqual(['ready']);
});

describe('an area that is over 30 days old', () => {
  beforeEach(() => jest.advanceTimersByTimeAsync(31 * DAY_MS));

  it('is outdated', () => {
    expect(listStatuses()).toEqual(['outdated']);
  });

  it('is replaced by a download around a position inside it', async () => {
    const bounds = getAreaBounds(createFix({ northM: 300 }));

    await runtime.mapDownloader.downloadArea({ ...AREA, bounds });

    expect(listStatuses()).toEqual(['downloading']);
  });

  it('is no longer listed when its replacement fails to start', async () => {
    runtime.services.offlineMaps.createPack = () => Promise.reject(new Error('database is locked'));

    await runtime.mapDownloader.downloadArea(AREA);

    expect(listStatuses()).toEqual([]);
  });
});
