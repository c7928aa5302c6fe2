import { pairs } from 'd3-array';

import { listTideEvents, EVENT_SEARCH_MARGIN_MS } from './tide';
import type { StationTides } from './tideTypes';
import { HOUR_MS, type TimeRange, widenRange } from '../../lib/time';

export interface FishingWindow extends TimeRange {
  kind: 'turn' | 'flow';
}

function createWindow(kind: FishingWindow['kind'], centerMs: number): FishingWindow {
  return { kind, startMs: centerMs - HOUR_MS, endMs: centerMs + HOUR_MS };
}

/** Returns the 2 h around each high and low, and midway between them, that overlap `range`. */
export function listFishingWindows(tides: StationTides, range: TimeRange): FishingWindow[] {
  const events = listTideEvents(tides, widenRange(range, EVENT_SEARCH_MARGIN_MS / 2));
  return [
    ...events.map(({ timeMs }) => createWindow('turn', timeMs)),
    ...pairs(events, (from, to) => createWindow('flow', (from.timeMs + to.timeMs) / 2)),
  ]
    .filter(({ startMs, endMs }) => endMs > range.startMs && startMs < range.endMs)
    .sort((a, b) => a.startMs - b.startMs);
}
