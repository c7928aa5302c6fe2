import { type ReactElement, useState } from 'react';

import { useDatabaseQuery } from '../../db/useDatabaseQuery';
import { useSetting } from '../../features/settings/settingsStore';
import { JobButton } from '../../features/transfer/JobButton';
import { useJob } from '../../features/transfer/useJob';
import { t } from '../../i18n/translate';
import { CalendarDateField } from '../../ui/DateField';
import { FieldError, SegmentedField } from '../../ui/Field';
import { Caption } from '../../ui/Text';
import { MAX_PDF_RECORD_COUNTS } from '../../workflows/export/buildPdfHtml';
import {
  countRecords,
  DATA_SET_NAMES,
  DATA_SET_QUERY_KEYS,
  type DataSetName,
  type ExportFormat,
  type Selection,
} from '../../workflows/export/dataSets';
import { exportRecords } from '../../workflows/export/exportRecords';
import { useRuntime } from '../../workflows/runtime';
import { ScreenScroll, StackScreen } from '../layout/Screen';
import type { StackScreenProps } from '../routes';

const FORMATS: Record<DataSetName, [ExportFormat, ...ExportFormat[]]> = {
  trips: ['gpx', 'csv', 'pdf'],
  catches: ['csv', 'gpx', 'pdf'],
  spots: ['gpx', 'csv', 'pdf'],
  maintenance: ['csv', 'pdf'],
};
const SOURCES = ['own', 'demo'] as const;

function useRecordCount(selection: Selection): number | undefined {
  return useDatabaseQuery(
    [DATA_SET_QUERY_KEYS[selection.dataSet], 'exportCount', selection],
    (session) => countRecords(session, selection),
    { keepsPreviousData: true },
  );
}

export function ExportScreen({ route }: StackScreenProps<'Export'>): ReactElement {
  const runtime = useRuntime();
  const isDemoOn = useSetting('demoMode');
  const [dataSet, setDataSet] = useState(route.params.dataSet);
  const [chosenFormat, setChosenFormat] = useState<ExportFormat | null>(null);
  const [chosenSource, setChosenSource] = useState<(typeof SOURCES)[number] | null>(null);
  const [fromDate, setFromDate] = useState<string | null>(null);
  const [toDate, setToDate] = useState<string | null>(null);

  const hasOnlyDemoRecords = useRecordCount({ dataSet, isDemo: false }) === 0 && isDemoOn;
  const source = chosenSource ?? (hasOnlyDemoRecords ? 'demo' : 'own');
  const format = FORMATS[dataSet].find((option) => option === chosenFormat) ?? FORMATS[dataSet][0];
  const selection = {
    dataSet,
    isDemo: source === 'demo',
    fromDate,
    toDate,
    requiresPosition: format === 'gpx',
  };
  const recordCount = useRecordCount(selection) ?? 0;
  const isRangeReversed = fromDate !== null && toDate !== null && toDate < fromDate;
  const isTooLarge = format === 'pdf' && recordCount > MAX_PDF_RECORD_COUNTS[dataSet];
  const job = useJob(t('exports.failed'), (reportProgress) =>
    exportRecords(runtime, selection, format, reportProgress),
  );

  return (
    <StackScreen
      title={t('exports.title')}
      footer={
        <>
          {isTooLarge ? (
            <FieldError
              message={t('exports.pdfTooLarge', { max: MAX_PDF_RECORD_COUNTS[dataSet] })}
            />
          ) : (
            <Caption variant="captionStrong" align="center">
              {t(`exports.matches.${dataSet}`, { count: recordCount })}
            </Caption>
          )}
          <JobButton
            job={job}
            icon="export-variant"
            label={t('exports.export', { format: format.toUpperCase() })}
            isDisabled={recordCount === 0 || isTooLarge}
          />
        </>
      }
    >
      <ScreenScroll>
        {isDemoOn && (
          <SegmentedField
            label={t('exports.source')}
            options={SOURCES}
            getOptionLabel={(option) => t(`exports.sources.${option}`)}
            value={source}
            onChange={setChosenSource}
          />
        )}
        <SegmentedField
          label={t('exports.dataSet')}
          options={DATA_SET_NAMES}
          getOptionLabel={(option) => t(`logbook.sections.${option}`)}
          value={dataSet}
          onChange={setDataSet}
        />
        <SegmentedField
          label={t('exports.format')}
          hint={t(`exports.formatHints.${format}`)}
          options={FORMATS[dataSet]}
          getOptionLabel={(option) => option.toUpperCase()}
          value={format}
          onChange={setChosenFormat}
        />
        <CalendarDateField
          isOptional
          label={t('exports.firstDay')}
          placeholder={t('exports.anyDay')}
          value={fromDate}
          onChange={setFromDate}
        />
        <CalendarDateField
          isOptional
          label={t('exports.lastDay')}
          placeholder={t('exports.anyDay')}
          value={toDate}
          error={isRangeReversed ? t('exports.reversedRange') : undefined}
          onChange={setToDate}
        />
      </ScreenScroll>
    </StackScreen>
  );
}
