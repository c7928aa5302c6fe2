import { type Catch, getCatchPosition } from '../../features/catches/catchRecord';
import { describeCatchTide, describeSize, getCatchTitle } from '../../features/catches/catchText';
import { toPositionText } from '../../features/forms/fieldSchemas';
import { describeDue } from '../../features/maintenance/dueRules';
import type { MaintenanceEntry } from '../../features/maintenance/maintenanceRepository';
import type { Units } from '../../features/settings/settings';
import type { Spot } from '../../features/spots/spotRepository';
import { getAverageSpeedMs } from '../../features/trips/recording/activeTrip';
import { drawRoute } from '../../features/trips/routeDrawing';
import type { TripWithRoute } from '../../features/trips/tripRepository';
import {
  formatCost,
  formatDistance,
  formatEngineHours,
  formatSpeed,
} from '../../i18n/formatQuantity';
import { formatDate, formatDateTime, formatDuration, formatTimeSpan } from '../../i18n/formatTime';
import { joinDetails, t } from '../../i18n/translate';
import { fromCalendarDate } from '../../lib/calendarDate';
import { formatPosition } from '../../lib/coordinates';
import { escapeMarkup } from '../../lib/markup';

const DRAWING_SIZE = 100;

export type Figure = [label: string, value: string];

interface Article {
  title: string;
  details: string;
  notes: string;
  figures?: Figure[];
  pictureHtml?: string;
  isNested?: boolean;
}

export function renderFigures(figures: Figure[]): string {
  const items = figures.map(
    ([label, value]) => `<div><dt>${escapeMarkup(label)}</dt><dd>${escapeMarkup(value)}</dd></div>`,
  );
  return `<dl>${items.join('')}</dl>`;
}

function renderArticle({
  title,
  details,
  notes,
  figures,
  pictureHtml = '',
  isNested,
}: Article): string {
  return `<article class="${isNested ? 'nested' : ''}">${pictureHtml}<div>
    <h2>${escapeMarkup(title)}</h2>
    <p class="muted">${escapeMarkup(details)}</p>
    ${figures ? renderFigures(figures) : ''}
    <p class="notes">${escapeMarkup(notes)}</p>
  </div></article>`;
}

export function renderTrip(trip: TripWithRoute, { distanceUnit, speedUnit }: Units): string {
  const drawing = drawRoute(trip.route, DRAWING_SIZE);
  const shapes = drawing
    ? `<path d="${drawing.path}"/><circle cx="${drawing.start.x}" cy="${drawing.start.y}" r="2.6"/>`
    : '';
  return renderArticle({
    title: trip.name,
    details: formatTimeSpan(trip.startedAtMs, trip.endedAtMs ?? trip.startedAtMs),
    notes: trip.notes,
    pictureHtml: `<svg viewBox="0 0 ${DRAWING_SIZE} ${DRAWING_SIZE}">${shapes}</svg>`,
    figures: [
      [t('instruments.distance'), formatDistance(trip.distanceM, distanceUnit).text],
      [t('instruments.duration'), formatDuration(trip.durationSec).text],
      [t('instruments.averageSpeed'), formatSpeed(getAverageSpeedMs(trip), speedUnit).text],
      [t('instruments.maxSpeed'), formatSpeed(trip.maxSpeedMs, speedUnit).text],
    ],
  });
}

/** The thumbnail is embedded, because printing on iOS cannot load local files. */
export function renderCatch(
  record: Catch,
  { lengthUnit }: Units,
  thumbnailBase64: string | null,
  isNested: boolean,
): string {
  const tide = describeCatchTide(record, lengthUnit);
  return renderArticle({
    title: joinDetails(
      getCatchTitle(record),
      describeSize(record, lengthUnit),
      t(record.isReleased ? 'catches.released' : 'catches.kept'),
    ),
    details: joinDetails(
      formatDateTime(record.caughtAtMs, isNested ? 'short' : 'shortWithYear'),
      tide,
      toPositionText(getCatchPosition(record)),
    ),
    notes: record.notes,
    pictureHtml:
      thumbnailBase64 === null
        ? ''
        : `<img alt="" src="data:image/jpeg;base64,${thumbnailBase64}">`,
    isNested,
  });
}

export function renderSpot(spot: Spot): string {
  return renderArticle({
    title: spot.name,
    details: joinDetails(t(`spots.categories.${spot.category}`), formatPosition(spot)),
    notes: spot.notes,
  });
}

export function renderMaintenance(entry: MaintenanceEntry): string {
  const { task, doneOn, engineHours, cost, notes } = entry;
  const isOpen = !entry.isDueCleared && (entry.nextDueOn !== null || entry.intervalHours !== null);
  return renderArticle({
    title: task,
    details: joinDetails(
      formatDate(fromCalendarDate(doneOn), 'date'),
      engineHours !== null && formatEngineHours(engineHours).text,
      cost !== null && formatCost(cost),
      isOpen && describeDue(entry),
    ),
    notes,
  });
}
