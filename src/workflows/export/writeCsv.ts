import { unparse } from 'papaparse';

import type { Units } from '../../features/settings/settings';
import type { WriteText } from '../../features/transfer/fileStreams';
import type { ReportProgress } from '../../features/transfer/job';
import { getAverageSpeedMs } from '../../features/trips/recording/activeTrip';
import { getTripNames } from '../../features/trips/tripRepository';
import { type MessageKey, t } from '../../i18n/translate';
import { toOffsetIsoString } from '../../lib/timeZone';
import { convertFromSi, type Unit, UNIT_FAMILIES } from '../../lib/units';
import type { Runtime } from '../runtime';
import { type DataSetName, forEachRecordPage, type RecordTypes, type Selection } from './dataSets';

/** Without it, Excel reads UTF-8 as its legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's own pattern misses text of several lines. Only strings are tested, not numbers. */
const FORMULA_START = /^[=+\-@\t\r]/;

type Cell = string | number | null;
type Column<Row> = [
  header: string,
  getCell: (row: Row, tripNames: Map<string | null, string>) => Cell,
];

function createUnitColumn<Row>(
  label: MessageKey,
  unit: Unit,
  getSiValue: (row: Row) => number | null,
): Column<Row> {
  return [
    `${t(label)} (${t(`units.symbols.${unit}`)})`,
    (row) => {
      const siValue = getSiValue(row);
      return siValue && Number(convertFromSi(siValue, unit).toFixed(2));
    },
  ];
}

const NOTES_COLUMN: Column<{ notes: string }> = [t('common.notes'), ({ notes }) => notes];
const LOCATION_COLUMNS: Column<{
  lat: number | null;
  lon: number | null;
  tripId: string | null;
}>[] = [
  [t('exports.latitude'), ({ lat }) => lat && Number(lat.toFixed(6))],
  [t('exports.longitude'), ({ lon }) => lon && Number(lon.toFixed(6))],
  [t('trips.title'), ({ tripId }, tripNames) => tripNames.get(tripId) ?? null],
];

function getColumns({ distanceUnit, speedUnit, lengthUnit }: Units): {
  [Name in DataSetName]: Column<RecordTypes[Name]>[];
} {
  const { fishLength, weight } = UNIT_FAMILIES[lengthUnit];
  return {
    trips: [
      [t('common.name'), (trip) => trip.name],
      [t('exports.start'), (trip) => toOffsetIsoString(trip.startedAtMs)],
      [t('exports.end'), (trip) => toOffsetIsoString(trip.endedAtMs ?? trip.startedAtMs)],
      createUnitColumn('instruments.distance', distanceUnit, (trip) => trip.distanceM),
      [t('exports.durationMinutes'), (trip) => Number((trip.durationSec / 60).toFixed(1))],
      createUnitColumn('instruments.averageSpeed', speedUnit, getAverageSpeedMs),
      createUnitColumn('instruments.maxSpeed', speedUnit, (trip) => trip.maxSpeedMs),
      NOTES_COLUMN,
    ],
    catches: [
      [t('catches.species'), (record) => record.species],
      [t('catches.time'), (record) => toOffsetIsoString(record.caughtAtMs)],
      createUnitColumn('catches.length', fishLength, (record) => record.lengthM),
      createUnitColumn('catches.weight', weight, (record) => record.weightKg),
      [t('catches.released'), (record) => t(record.isReleased ? 'common.yes' : 'common.no')],
      ...LOCATION_COLUMNS,
      [t('catches.tide'), ({ tideTrend }) => tideTrend && t(`tides.trends.${tideTrend}`)],
      createUnitColumn('catches.tideHeight', lengthUnit, (record) => record.tideHeightM),
      [t('exports.tideStation'), (record) => record.tideStationId],
      NOTES_COLUMN,
    ],
    spots: [
      [t('common.name'), (spot) => spot.name],
      [t('common.category'), (spot) => t(`spots.categories.${spot.category}`)],
      [t('catches.time'), (spot) => toOffsetIsoString(spot.createdAtMs)],
      ...LOCATION_COLUMNS,
      NOTES_COLUMN,
    ],
    maintenance: [
      [t('maintenance.task'), (entry) => entry.task],
      [t('maintenance.doneOn'), (entry) => entry.doneOn],
      [t('boat.engineHours'), (entry) => entry.engineHours],
      [t('exports.cost'), (entry) => entry.cost],
      [t('maintenance.dueDate'), (entry) => entry.nextDueOn],
      [t('exports.intervalHours'), (entry) => entry.intervalHours],
      NOTES_COLUMN,
    ],
  };
}

function formatRows(rows: Cell[][]): string {
  return `${unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;
}

export async function writeCsv<Name extends DataSetName>(
  { database, settings }: Runtime,
  selection: Selection<Name>,
  writeText: WriteText,
  reportProgress: ReportProgress,
): Promise<void> {
  const columns = getColumns(settings.getState())[selection.dataSet];
  writeText(BYTE_ORDER_MARK + formatRows([columns.map(([header]) => header)]));
  await forEachRecordPage(database, selection, reportProgress, async (records) => {
    const tripIds = records.flatMap((record: RecordTypes[DataSetName]) =>
      'tripId' in record && record.tripId !== null ? [record.tripId] : [],
    );
    const tripNames = await database.read((session) => getTripNames(session, tripIds));
    writeText(
      formatRows(records.map((record) => columns.map(([, getCell]) => getCell(record, tripNames)))),
    );
  });
}
