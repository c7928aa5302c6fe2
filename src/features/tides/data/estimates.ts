import {
  createTidePredictor,
  type ExtremeOffsets,
  type TidePrediction,
} from '@neaps/tide-predictor';

import {
  DAY_MS,
  isInRange,
  MINUTE_MS,
  SECOND_MS,
  type TimeRange,
  widenRange,
} from '../../../lib/time';
import type { TideEvent, TidePoint } from '../tideTypes';
import { getBundledHarmonics } from './bundledFiles';

const CURVE_INTERVAL_MS = 6 * MINUTE_MS;
const MAX_MEMOIZED_DAY_COUNT = 400;

type DayEstimator<Item> = (stationId: string, dayStartMs: number) => Item[];

function memoizeByDay<Item>(estimateDay: DayEstimator<Item>): DayEstimator<Item> {
  const results = new Map<string, Item[]>();
  return (stationId, dayStartMs) => {
    const key = `${stationId}:${dayStartMs}`;
    if (results.size >= MAX_MEMOIZED_DAY_COUNT) results.clear();
    const result = results.get(key) ?? estimateDay(stationId, dayStartMs);
    results.set(key, result);
    return result;
  };
}

function createPredictor(referenceId: string): TidePrediction | null {
  const { references, constituentNames } = getBundledHarmonics();
  const reference = references[referenceId];
  if (!reference) return null;
  const [meanLevelMm, constituents] = reference;
  return createTidePredictor(
    constituents.map(([nameIndex, amplitudeMm, phase]) => ({
      name: constituentNames[nameIndex] ?? '',
      amplitude: amplitudeMm / 1000,
      phase,
    })),
    // The default threshold drops shallow extremes, which leaves two highs or two lows in a row.
    { offset: meanLevelMm / 1000, prominenceThreshold: 0 },
  );
}

function getReference(stationId: string): { referenceId: string; offsets?: ExtremeOffsets } {
  const subordinate = getBundledHarmonics().subordinates[stationId];
  if (!subordinate) return { referenceId: stationId };
  const [referenceId, highDelayMin, lowDelayMin, high, low, type] = subordinate;
  return {
    referenceId,
    offsets: { time: { high: highDelayMin, low: lowDelayMin }, height: { high, low, type } },
  };
}

function getDaySpan(dayStartMs: number): { start: Date; end: Date } {
  return { start: new Date(dayStartMs), end: new Date(dayStartMs + DAY_MS) };
}

const estimateDayEvents = memoizeByDay<TideEvent>((stationId, dayStartMs) => {
  const { referenceId, offsets } = getReference(stationId);
  const extremes = createPredictor(referenceId)?.getExtremesPrediction({
    ...getDaySpan(dayStartMs),
    offsets,
  });
  return (extremes ?? []).map(({ time, level, high }) => ({
    timeMs: Math.round(time.getTime() / MINUTE_MS) * MINUTE_MS,
    heightM: level,
    kind: high ? 'high' : 'low',
  }));
});

const estimateDayCurve = memoizeByDay<TidePoint>((stationId, dayStartMs) => {
  const timeline = createPredictor(stationId)?.getTimelinePrediction({
    ...getDaySpan(dayStartMs),
    timeFidelity: CURVE_INTERVAL_MS / SECOND_MS,
  });
  return (timeline ?? []).map(({ time, level }) => ({ timeMs: time.getTime(), heightM: level }));
});

function getUtcDayStartMs(timeMs: number): number {
  return Math.floor(timeMs / DAY_MS) * DAY_MS;
}

/** A subordinate station's offsets can reorder close events, or put a high below its low. */
function keepAlternatingEvents(events: TideEvent[]): TideEvent[] {
  const keptEvents: TideEvent[] = [];
  for (const event of events) {
    const previous = keptEvents.at(-1);
    const direction = event.kind === 'high' ? 1 : -1;
    const exceedsPrevious = !previous || direction * (event.heightM - previous.heightM) > 0;
    if (previous?.kind === event.kind) {
      if (exceedsPrevious) keptEvents.splice(-1, 1, event);
    } else if (exceedsPrevious) {
      keptEvents.push(event);
    } else {
      keptEvents.pop();
    }
  }
  return keptEvents;
}

/** Computes highs and lows from the bundled harmonics. Empty for a station that has none. */
export function estimateEvents(stationId: string, range: TimeRange): TideEvent[] {
  // A time offset can move an event into a neighbouring day.
  const { startMs, endMs } = widenRange(range, DAY_MS);
  const events: TideEvent[] = [];
  for (let dayStartMs = getUtcDayStartMs(startMs); dayStartMs < endMs; dayStartMs += DAY_MS) {
    events.push(...estimateDayEvents(stationId, dayStartMs));
  }
  events.sort((a, b) => a.timeMs - b.timeMs);
  return keepAlternatingEvents(events).filter(({ timeMs }) => isInRange(timeMs, range));
}

/** Computes the curve of the UTC day of `timeMs`, both ends included. Reference stations only. */
export function estimateCurve(stationId: string, timeMs: number): TidePoint[] {
  return estimateDayCurve(stationId, getUtcDayStartMs(timeMs));
}
