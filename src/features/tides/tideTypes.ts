import type { tideStations } from '../../db/schema/tides';

export type Station = typeof tideStations.$inferSelect;

export interface TidePoint {
  timeMs: number;
  /** Above mean lower low water. */
  heightM: number;
}

export interface TideEvent extends TidePoint {
  kind: 'high' | 'low';
}

/** Both lists are in time order. `curve` is empty when NOAA has none for the station. */
export interface Predictions {
  events: TideEvent[];
  curve: TidePoint[];
}

/** A station with its cached NOAA predictions, which are empty until its first refresh. */
export interface StationTides extends Predictions {
  station: Station;
  fetchedAtMs: number | null;
}
