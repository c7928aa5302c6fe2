import { extent, range as createRange } from 'd3-array';
import { type ScaleLinear, scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import { MINUTE_MS, type TimeRange } from '../../../lib/time';
import { getTide, listTideEvents } from '../tide';
import type { StationTides, TideEvent, TidePoint } from '../tideTypes';

const SAMPLE_INTERVAL_MS = 12 * MINUTE_MS;
/** A nearly flat tide is not stretched to the full height. */
const MIN_HEIGHT_SPAN_M = 0.3;

export interface PlotArea {
  width: number;
  height: number;
  /** The y of the highest and of the lowest water. */
  curveTop: number;
  curveBottom: number;
}

export interface TidePlot extends PlotArea {
  scaleTime: ScaleLinear<number, number>;
  scaleHeight: ScaleLinear<number, number>;
  events: TideEvent[];
  /** Null when the current time is outside the plot. */
  now: TidePoint | null;
  linePath: string;
  futurePath: string;
  areaPath: string;
}

export function createTidePlot(
  tides: StationTides,
  range: TimeRange,
  nowMs: number,
  plotArea: PlotArea,
): TidePlot {
  const sampleTimesMs = [
    ...createRange(range.startMs, range.endMs, SAMPLE_INTERVAL_MS),
    range.endMs,
    nowMs,
  ]
    .filter((timeMs) => timeMs >= range.startMs && timeMs <= range.endMs)
    .sort((a, b) => a - b);
  const points = sampleTimesMs.flatMap((timeMs) => {
    const tide = getTide(tides, timeMs);
    return tide ? { timeMs, heightM: tide.heightM } : [];
  });

  const [lowestM = 0, highestM = 0] = extent(points, (point) => point.heightM);
  const marginM = Math.max(0, MIN_HEIGHT_SPAN_M - (highestM - lowestM)) / 2;
  const scaleTime = scaleLinear([range.startMs, range.endMs], [0, plotArea.width]);
  const scaleHeight = scaleLinear(
    [lowestM - marginM, highestM + marginM],
    [plotArea.curveBottom, plotArea.curveTop],
  );
  const drawLine = line<TidePoint>(
    (point) => scaleTime(point.timeMs),
    (point) => scaleHeight(point.heightM),
  );

  return {
    ...plotArea,
    scaleTime,
    scaleHeight,
    events: listTideEvents(tides, range),
    now: points.find(({ timeMs }) => timeMs === nowMs) ?? null,
    linePath: drawLine(points) ?? '',
    futurePath: drawLine(points.filter(({ timeMs }) => timeMs >= nowMs)) ?? '',
    areaPath: area<TidePoint>(drawLine.x(), plotArea.height, drawLine.y())(points) ?? '',
  };
}
