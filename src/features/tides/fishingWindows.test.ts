import { listFishingWindows } from './fishingWindows';
import { createEvent, createTides } from '../../../test/factories/tides';
import { HOUR_MS } from '../../lib/time';

const LOW = createEvent('low', '2027-06-11T19:27-04:00', 0);
const HIGH = createEvent('high', '2027-06-12T01:40-04:00', 1.2);
const MIDWAY_MS = (LOW.timeMs + HIGH.timeMs) / 2;
const TIDES = createTides({ events: [LOW, HIGH] });

it('has fishing windows of 2 h around each event and midway between them', () => {
  const windows = listFishingWindows(TIDES, { startMs: LOW.timeMs, endMs: HIGH.timeMs });

  expect(windows).toEqual(
    [
      ['turn', LOW.timeMs],
      ['flow', MIDWAY_MS],
      ['turn', HIGH.timeMs],
    ].map(([kind, centerMs]) => ({ kind, startMs: centerMs - HOUR_MS, endMs: centerMs + HOUR_MS })),
  );
});
