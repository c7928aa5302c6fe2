import { sum } from 'd3-array';

import { findBoat } from '../../features/boat/boatRepository';
import type { Catch } from '../../features/catches/catchRecord';
import { listTripCatches } from '../../features/catches/catchRepository';
import { getThumbnailPath } from '../../features/catches/photoFiles';
import { ExplainedError } from '../../features/errors/describeError';
import type { Units } from '../../features/settings/settings';
import type { ReportProgress } from '../../features/transfer/job';
import { findTrip } from '../../features/trips/tripRepository';
import { formatCost, formatCount, formatDistance } from '../../i18n/formatQuantity';
import { formatDate, formatDuration } from '../../i18n/formatTime';
import { joinDetails, t } from '../../i18n/translate';
import { fromCalendarDate } from '../../lib/calendarDate';
import { escapeMarkup } from '../../lib/markup';
import { PRINT_STYLES } from '../../theme/printStyles';
import type { Runtime } from '../runtime';
import { type DataSetName, forEachRecordPage, type RecordTypes, type Selection } from './dataSets';
import {
  type Figure,
  renderCatch,
  renderFigures,
  renderMaintenance,
  renderSpot,
  renderTrip,
} from './pdfArticles';

/** The whole document is in memory while it prints. The catches of trips count as records. */
export const MAX_PDF_RECORD_COUNTS: Record<DataSetName, number> = {
  trips: 500,
  catches: 500,
  spots: 5000,
  maintenance: 5000,
};

interface Layout<Row> {
  renderRecord: (runtime: Runtime, record: Row) => Promise<string[]>;
  getTotals: (records: Row[], units: Units) => Figure[];
}

async function renderCatchWithPhoto(
  { services: { files }, settings }: Runtime,
  record: Catch,
  isNested: boolean,
): Promise<string> {
  const path = record.photoPath && getThumbnailPath(record.photoPath);
  return renderCatch(
    record,
    settings.getState(),
    path && files.exists(path) ? await files.readBase64(path) : null,
    isNested,
  );
}

const LAYOUTS: { [Name in DataSetName]: Layout<RecordTypes[Name]> } = {
  trips: {
    async renderRecord(runtime, { id, isDemo }) {
      const trip = await runtime.database.read((session) => findTrip(session, id));
      const records = await runtime.database.read((session) => listTripCatches(session, id));
      const catchArticles = records
        .filter((record) => record.isDemo === isDemo)
        .map((record) => renderCatchWithPhoto(runtime, record, true));
      return trip
        ? [renderTrip(trip, runtime.settings.getState()), ...(await Promise.all(catchArticles))]
        : [];
    },
    getTotals: (trips, { distanceUnit }) => [
      [
        t('instruments.distance'),
        formatDistance(
          sum(trips, ({ distanceM }) => distanceM),
          distanceUnit,
        ).text,
      ],
      [
        t('instruments.duration'),
        formatDuration(sum(trips, ({ durationSec }) => durationSec)).text,
      ],
    ],
  },
  catches: {
    renderRecord: async (runtime, record) => [await renderCatchWithPhoto(runtime, record, false)],
    getTotals: (records) => [
      [
        t('catches.released'),
        formatCount(records.filter(({ isReleased }) => isReleased).length).text,
      ],
    ],
  },
  spots: { renderRecord: async (_runtime, spot) => [renderSpot(spot)], getTotals: () => [] },
  maintenance: {
    renderRecord: async (_runtime, entry) => [renderMaintenance(entry)],
    getTotals: (entries) => [[t('maintenance.cost'), formatCost(sum(entries, ({ cost }) => cost))]],
  },
};

function describeDateRange({ fromDate, toDate }: Selection): string {
  const to = formatDate(toDate ? fromCalendarDate(toDate) : Date.now(), 'date');
  return fromDate
    ? `${formatDate(fromCalendarDate(fromDate), 'date')} – ${to}`
    : t('exports.through', { date: to });
}

export async function buildPdfHtml<Name extends DataSetName>(
  runtime: Runtime,
  selection: Selection<Name>,
  reportProgress: ReportProgress,
): Promise<string> {
  const layout = LAYOUTS[selection.dataSet];
  const maxCount = MAX_PDF_RECORD_COUNTS[selection.dataSet];
  const records: RecordTypes[Name][] = [];
  const sections: string[] = [];
  let articleCount = 0;
  await forEachRecordPage(
    runtime.database,
    selection,
    reportProgress,
    async (page, reportPageProgress) => {
      for (const [index, record] of page.entries()) {
        records.push(record);
        const articles = await layout.renderRecord(runtime, record);
        sections.push(`<section>${articles.join('')}</section>`);
        articleCount += articles.length;
        if (articleCount > maxCount) {
          throw new ExplainedError(
            `The PDF has more than ${maxCount} records`,
            t('exports.pdfTooLarge', { max: maxCount }),
          );
        }
        await reportPageProgress(index / page.length);
      }
    },
  );

  const boat = await runtime.database.read((session) => findBoat(session, selection.isDemo));
  const dataSetTitle = t(`logbook.sections.${selection.dataSet}`);
  return `<!doctype html><html lang="en"><meta charset="utf-8"><style>${PRINT_STYLES}</style>
    <header>
      <p class="overline">${joinDetails(t('exports.pdfOverline'), selection.isDemo && t('common.demo'))}</p>
      <h1>${escapeMarkup(joinDetails(boat?.name, dataSetTitle))}</h1>
      <p class="muted">${escapeMarkup(joinDetails(boat?.type, describeDateRange(selection)))}</p>
      ${renderFigures([[dataSetTitle, formatCount(records.length).text], ...layout.getTotals(records, runtime.settings.getState())])}
    </header>
    ${sections.join('')}
    <footer>${t('common.notForNavigation')}</footer>`;
}
