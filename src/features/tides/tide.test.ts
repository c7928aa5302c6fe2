import fc from 'fast-check';

import { estimateEvents } from './data/estimates';
import { getCacheStatus, getTide, listTideEvents } from './tide';
import { createEvent, createTides } from '../../../test/factories/tides';
import { DAY_MS, HOUR_MS } from '../../lib/time';

const LOW = createEvent('low', '2027-06-11T19:27-04:00', 0);
const HIGH = createEvent('high', '2027-06-12T01:40-04:00', 1.2);
const MIDWAY_MS = (LOW.timeMs + HIGH.timeMs) / 2;
const TIDES = createTides({ events: [LOW, HIGH] });

function findAlternationFaults(events) {
  return events
    .slice(1)
    .filter(
      (event, index) =>
        event.kind === events[index].kind ||
        event.heightM > events[index].heightM !== (event.kind === 'high'),
    );
}

describe('getTide', () => {
  it('is rising, with a height, at 00:30 between a low at 19:27 and a high at 01:40', () => {
    expect(getTide(TIDES, Date.parse('2027-06-12T00:30-04:00'))).toMatchObject({
      trend: 'rising',
      heightM: expect.closeTo(1.1, 1),
    });
  });

  it.each([
    ['01:19', 'rising'],
    ['01:20', 'slack'],
    ['02:00', 'slack'],
    ['02:01', 'falling'],
  ])('at %s, near a high at 01:40, is %s', (time, expectedTrend) => {
    expect(getTide(TIDES, Date.parse(`2027-06-12T${time}-04:00`)).trend).toBe(expectedTrend);
  });

  it('interpolates the cached curve linearly', () => {
    const curve = [
      { timeMs: MIDWAY_MS, heightM: 0.5 },
      { timeMs: MIDWAY_MS + 360_000, heightM: 0.8 },
    ];

    expect(getTide({ ...TIDES, curve }, MIDWAY_MS + 120_000)).toMatchObject({
      heightM: expect.closeTo(0.6),
      isEstimated: false,
    });
  });

  it('labels a cosine height between cached events as estimated', () => {
    expect(getTide(TIDES, MIDWAY_MS)).toMatchObject({
      heightM: expect.closeTo(0.6),
      isEstimated: true,
    });
  });

  it('never falls between a low and the next high', () => {
    const times = fc.integer({ min: LOW.timeMs, max: HIGH.timeMs - 1 });

    fc.assert(
      fc.property(
        times,
        times,
        (a, b) => getTide(TIDES, Math.min(a, b)).heightM <= getTide(TIDES, Math.max(a, b)).heightM,
      ),
      { seed: 1 },
    );
  });

  it('estimates outside the cache', () => {
    expect(getTide(TIDES, HIGH.timeMs + 400 * DAY_MS)).toMatchObject({
      heightM: expect.any(Number),
      isEstimated: true,
    });
  });

  it('is null for a station with neither cache nor harmonics', () => {
    expect(getTide(createTides({ stationId: '8764311' }), MIDWAY_MS)).toBeNull();
  });
});

describe('events', () => {
  const range = { startMs: LOW.timeMs, endMs: LOW.timeMs + 30 * DAY_MS };

  it('lists an event once when its estimate falls just outside the cache', () => {
    const estimates = estimateEvents('8452660', range);
    const events = [
      { ...estimates[4], timeMs: estimates[4].timeMs + 180_000 },
      { ...estimates[5], timeMs: estimates[5].timeMs - 180_000 },
    ];

    expect(listTideEvents(createTides({ events }), range)).toEqual([
      ...estimates.slice(0, 4),
      ...events,
      ...estimates.slice(6),
    ]);
  });

  it.each(['8452660', '8729840', '8771450', 'TEC4723'])(
    'estimates alternate between high and low at station %s',
    (stationId) => {
      const events = estimateEvents(stationId, range);

      expect(events.length).toBeGreaterThan(40);
      expect(findAlternationFaults(events)).toEqual([]);
    },
  );
});

describe('getCacheStatus', () => {
  it.each([
    [48, 'fresh'],
    [47, 'stale'],
    [-100, 'stale'],
  ])('with coverage for %d more hours is %s', (hours, expectedStatus) => {
    expect(getCacheStatus(TIDES, HIGH.timeMs - hours * HOUR_MS)).toBe(expectedStatus);
  });

  it('is none when there are only estimates', () => {
    expect(getCacheStatus(createTides(), MIDWAY_MS)).toBe('none');
  });
});
