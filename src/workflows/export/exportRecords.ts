import { prepareExportFile } from '../../features/transfer/exportFile';
import { writeTextFile } from '../../features/transfer/fileStreams';
import type { ReportProgress } from '../../features/transfer/job';
import type { Trip } from '../../features/trips/tripRepository';
import { t } from '../../i18n/translate';
import { toCalendarDate } from '../../lib/calendarDate';
import type { Runtime } from '../runtime';
import { buildPdfHtml } from './buildPdfHtml';
import type { ExportFormat, Selection } from './dataSets';
import { writeCsv } from './writeCsv';
import { writeGpx } from './writeGpx';

interface FileName {
  title: string;
  dateText: string;
}

function getFileName({ dataSet, isDemo, fromDate, toDate }: Selection): FileName {
  const endDate = toDate ?? toCalendarDate(Date.now());
  return {
    title: `${isDemo ? t('common.demo') : ''} ${t(`logbook.sections.${dataSet}`)}`,
    dateText: fromDate ? t('exports.dateRange', { fromDate, endDate }) : endDate,
  };
}

/** Writes the selected records to a file and opens the share sheet. */
export async function exportRecords(
  runtime: Runtime,
  selection: Selection,
  format: ExportFormat,
  reportProgress: ReportProgress,
  { title, dateText } = getFileName(selection),
): Promise<void> {
  const { files, sharing } = runtime.services;
  const { path, mimeType } = prepareExportFile(files, title, dateText, format);
  if (format === 'pdf') {
    await files.moveFile(
      await sharing.printToPdf(await buildPdfHtml(runtime, selection, reportProgress)),
      path,
    );
  } else {
    const writeContent = format === 'gpx' ? writeGpx : writeCsv;
    await writeTextFile(files, path, (writeText) =>
      writeContent(runtime, selection, writeText, reportProgress),
    );
  }
  await reportProgress(1);
  await sharing.shareFile(files.getUri(path), mimeType);
}

export function exportTripGpx(
  runtime: Runtime,
  { id, name, startedAtMs, isDemo }: Trip,
  reportProgress: ReportProgress,
): Promise<void> {
  return exportRecords(runtime, { dataSet: 'trips', isDemo, id }, 'gpx', reportProgress, {
    title: name,
    dateText: toCalendarDate(startedAtMs),
  });
}
