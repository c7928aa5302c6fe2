import type { Station } from '../tideTypes';

// scripts/generateTideData.mts writes both files. `require` defers parsing each to its first use.

export type StationsFile = [
  id: string,
  name: string,
  state: string,
  lat: number,
  lon: number,
  timeZone: string,
  isSubordinate: 0 | 1,
][];

export interface HarmonicsFile {
  constituentNames: string[];
  references: Record<
    string,
    [
      meanLevelMm: number,
      constituents: [nameIndex: number, amplitudeMm: number, phaseDeg: number][],
    ]
  >;
  subordinates: Record<
    string,
    [
      referenceId: string,
      highDelayMin: number,
      lowDelayMin: number,
      highHeightAdjustment: number,
      lowHeightAdjustment: number,
      heightType: 'ratio' | 'fixed',
    ]
  >;
}

let bundledStations: Station[] | undefined;

export function getBundledStations(): Station[] {
  bundledStations ??= (require('../../../../assets/tides/stations.json') as StationsFile).map(
    ([id, name, state, lat, lon, timeZone, isSubordinate]) => ({
      id,
      name,
      state,
      lat,
      lon,
      timeZone,
      isSubordinate: isSubordinate === 1,
    }),
  );
  return bundledStations;
}

export function getBundledHarmonics(): HarmonicsFile {
  return require('../../../../assets/tides/harmonics.json') as HarmonicsFile;
}
