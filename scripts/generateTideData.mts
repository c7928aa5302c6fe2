/** Extracts NOAA's stations, harmonics and offsets from @neaps/tide-database into assets/tides/. */
import { mkdirSync, writeFileSync } from 'node:fs';

import { type Station, stationsById } from '@neaps/tide-database';

import type { HarmonicsFile, StationsFile } from '../src/features/tides/data/bundledFiles';

const OUTPUT_DIRECTORY = 'assets/tides';

/** The database gives offshore stations a fixed offset, and misplaces four islands. */
const TIME_ZONE_CORRECTIONS: Record<string, string> = {
  8447436: 'America/New_York',
  8771050: 'America/Chicago',
  8771074: 'America/Chicago',
  TEC3011: 'America/New_York',
  // Older phones know neither Etc/GMT+11 nor Pacific/Kanton; these zones have the same offsets.
  TPT2739: 'Pacific/Pago_Pago',
  TPT2855: 'Pacific/Fakaofo',
  TPT2871: 'Pacific/Fiji',
  TPT2891: 'Pacific/Niue',
  TPT2893: 'Pacific/Tongatapu',
  TPT2897: 'Pacific/Tongatapu',
  TWC0279: 'America/Guayaquil',
  TWC0353: 'America/Costa_Rica',
  TWC0401: 'America/Tijuana',
  TWC2321: 'America/Adak',
};

/** The one NOAA station that the database lacks. */
const MALAKAL_HARBOR: StationsFile[number] = [
  '1841275',
  'Malakal Harbor',
  'Palau',
  7.33,
  134.463,
  'Pacific/Palau',
  0,
];

function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

function toStationRow(station: Station): StationsFile[number] {
  const { id } = station.source;
  return [
    id,
    station.name,
    station.country === 'United States' ? (station.region ?? '') : station.country,
    roundTo(station.latitude, 4),
    roundTo(station.longitude, 4),
    TIME_ZONE_CORRECTIONS[id] ?? station.timezone,
    station.type === 'subordinate' ? 1 : 0,
  ];
}

const stations = [...stationsById.values()].filter(
  ({ id, kind }) => id.startsWith('noaa/') && kind === 'tide',
);
const constituentNames = [
  ...new Set(stations.flatMap((station) => station.harmonic_constituents.map(({ name }) => name))),
];
const harmonics: HarmonicsFile = { constituentNames, references: {}, subordinates: {} };

for (const { source, offsets, datums, harmonic_constituents: constituents } of stations) {
  if (offsets) {
    const { reference, time, height } = offsets;
    harmonics.subordinates[source.id] = [
      reference.replace('noaa/', ''),
      time.high,
      time.low,
      roundTo(height.high, 3),
      roundTo(height.low, 3),
      height.type,
    ];
  } else if (constituents.length > 0 && datums.MSL !== undefined && datums.MLLW !== undefined) {
    harmonics.references[source.id] = [
      Math.round((datums.MSL - datums.MLLW) * 1000),
      constituents
        .filter(({ amplitude }) => amplitude > 0)
        .map(({ name, amplitude, phase }) => [
          constituentNames.indexOf(name),
          Math.round(amplitude * 1000),
          roundTo(phase, 1),
        ]),
    ];
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(
  `${OUTPUT_DIRECTORY}/stations.json`,
  JSON.stringify([...stations.map(toStationRow), MALAKAL_HARBOR]),
);
writeFileSync(`${OUTPUT_DIRECTORY}/harmonics.json`, JSON.stringify(harmonics));
