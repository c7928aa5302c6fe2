import { and, eq, gte, isNotNull, lte, type SQL, sql } from 'drizzle-orm';

import type { Database, Session } from '../../db/database';
import { BOAT_KEY, CATCHES_KEY, SPOTS_KEY, TRIPS_KEY } from '../../db/queryKeys';
import { maintenanceEntries } from '../../db/schema/boats';
import { catches } from '../../db/schema/catches';
import { trips } from '../../db/schema/trips';
import { waypoints } from '../../db/schema/waypoints';
import { type ReportProgress, scaleProgress } from '../../features/transfer/job';
import { fromCalendarDate } from '../../lib/calendarDate';

const RECORDS_PER_PAGE = 50;

export const DATA_SET_NAMES = ['trips', 'catches', 'spots', 'maintenance'] as const;
export type DataSetName = (typeof DATA_SET_NAMES)[number];
export type ExportFormat = 'csv' | 'gpx' | 'pdf';

export const DATA_SET_QUERY_KEYS: Record<DataSetName, string> = {
  trips: TRIPS_KEY,
  catches: CATCHES_KEY,
  spots: SPOTS_KEY,
  maintenance: BOAT_KEY,
};

const DATA_SETS = {
  trips: { table: trips, sortColumn: trips.startedAtMs },
  catches: { table: catches, sortColumn: catches.caughtAtMs },
  spots: { table: waypoints, sortColumn: waypoints.createdAtMs },
  maintenance: { table: maintenanceEntries, sortColumn: maintenanceEntries.doneOn },
};

export type RecordTypes = {
  [Name in DataSetName]: (typeof DATA_SETS)[Name]['table']['$inferSelect'];
};

export interface Selection<Name extends DataSetName = DataSetName> {
  dataSet: Name;
  /** Selects only demo records or only real ones, never both. */
  isDemo: boolean;
  /** Whole local days, both included. */
  fromDate?: string | null;
  toDate?: string | null;
  /** Selects one record. */
  id?: string;
  /** Leaves out the catches without a position, which GPX cannot hold. */
  requiresPosition?: boolean;
}

function matchSelection({
  dataSet,
  isDemo,
  fromDate,
  toDate,
  id,
  requiresPosition,
}: Selection): SQL | undefined {
  const { table, sortColumn } = DATA_SETS[dataSet];
  const isDateColumn = dataSet === 'maintenance';
  return and(
    eq(table.isDemo, isDemo),
    id ? eq(table.id, id) : undefined,
    fromDate ? gte(sortColumn, isDateColumn ? fromDate : fromCalendarDate(fromDate, 0)) : undefined,
    toDate ? lte(sortColumn, isDateColumn ? toDate : fromCalendarDate(toDate, 24) - 1) : undefined,
    dataSet === 'trips' ? eq(trips.status, 'ended') : undefined,
    dataSet === 'catches' && requiresPosition ? isNotNull(catches.lat) : undefined,
  );
}

export function countRecords(session: Session, selection: Selection): Promise<number> {
  return session.$count(DATA_SETS[selection.dataSet].table, matchSelection(selection));
}

/** Reads the selected records oldest first. `handlePage` can report progress within its page. */
export async function forEachRecordPage<Name extends DataSetName>(
  database: Database,
  selection: Selection<Name>,
  reportProgress: ReportProgress,
  handlePage: (
    records: RecordTypes[Name][],
    reportPageProgress: ReportProgress,
  ) => void | Promise<void>,
): Promise<void> {
  const { table, sortColumn } = DATA_SETS[selection.dataSet];
  const recordCount = await database.read((session) => countRecords(session, selection));
  let cursorCondition: SQL | undefined;
  for (let readCount = 0; ; readCount += RECORDS_PER_PAGE) {
    const rows = await database.read((session) =>
      session
        .select({ record: table, sortValue: sortColumn })
        .from(table)
        .where(and(matchSelection(selection), cursorCondition))
        .orderBy(sortColumn, table.id)
        .limit(RECORDS_PER_PAGE),
    );
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    cursorCondition = sql`(${sortColumn}, ${table.id}) > (${lastRow.sortValue}, ${lastRow.record.id})`;
    const reportPageProgress = scaleProgress(
      reportProgress,
      readCount / recordCount,
      (readCount + rows.length) / recordCount,
    );
    await handlePage(
      rows.map(({ record }) => record as RecordTypes[Name]),
      reportPageProgress,
    );
    await reportPageProgress(1);
  }
}

/** Like `forEachRecordPage`, for work that is long for each trip. */
export function forEachTrip(
  database: Database,
  selection: Omit<Selection, 'dataSet'>,
  reportProgress: ReportProgress,
  handleTrip: (trip: RecordTypes['trips'], reportTripProgress: ReportProgress) => Promise<void>,
): Promise<void> {
  return forEachRecordPage(
    database,
    { ...selection, dataSet: 'trips' },
    reportProgress,
    async (page, reportPageProgress) => {
      for (const [index, trip] of page.entries()) {
        const reportTripProgress = scaleProgress(
          reportPageProgress,
          index / page.length,
          (index + 1) / page.length,
        );
        await handleTrip(trip, reportTripProgress);
        await reportTripProgress(1);
      }
    },
  );
}
