import { type ReactElement, useEffect, useState } from 'react';

import { useAnchorWatch } from '../../features/anchor/anchorMonitor';
import { describeError } from '../../features/errors/describeError';
import type { ReportProgress } from '../../features/transfer/job';
import { JobButton, JobProgress } from '../../features/transfer/JobButton';
import { useJob } from '../../features/transfer/useJob';
import { useHasTrip } from '../../features/trips/recording/tripRecorder';
import { t } from '../../i18n/translate';
import { Banner } from '../../ui/Banner';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { useToast } from '../../ui/Toast';
import type { DataSetName } from '../../workflows/export/dataSets';
import type { ImportMode } from '../../workflows/import/importTarget';
import { type Runtime, useRuntime } from '../../workflows/runtime';
import { ScreenScroll, StackScreen } from '../layout/Screen';
import { useStackNavigation } from '../routes';
import { useChooseFile } from './useChooseFile';

interface FilePreviewScreenProps<Report> {
  screenName: 'ImportGpx' | 'Restore';
  uri: string;
  importFile: (
    runtime: Runtime,
    uri: string,
    mode: ImportMode,
    reportProgress: ReportProgress,
  ) => Promise<Report>;
  renderReport: (report: Report) => ReactElement;
  isReportEmpty?: (report: Report) => boolean;
  /** The section of the Logbook to show afterwards. */
  getSection?: (report: Report) => DataSetName;
}

/** Reads a picked file, shows what it would add, and adds it on request. Key it by `uri`. */
export function FilePreviewScreen<Report extends object>({
  screenName,
  uri,
  importFile,
  renderReport,
  isReportEmpty,
  getSection,
}: FilePreviewScreenProps<Report>): ReactElement {
  const navigation = useStackNavigation();
  const runtime = useRuntime();
  const showToast = useToast();
  const chooseFile = useChooseFile(screenName);
  const hasTrip = useHasTrip();
  const hasWatch = useAnchorWatch(() => true) ?? false;
  const [report, setReport] = useState<Report | null>(null);
  const [refusalReason, setRefusalReason] = useState<string | null>(null);
  const messages = screenName === 'Restore' ? 'restore' : 'gpxImport';

  const previewJob = useJob(t(`${messages}.failed`), (reportProgress) =>
    importFile(runtime, uri, 'preview', reportProgress).then(setReport, (error: unknown) =>
      setRefusalReason(describeError(error)),
    ),
  );
  const importJob = useJob(t(`${messages}.failed`), async (reportProgress) => {
    const { hasCompletedFirstRun } = runtime.settings.getState();
    const result = await importFile(runtime, uri, 'commit', reportProgress);
    showToast(t(`${messages}.done`));
    // A restore completes the first run, and the navigator then replaces this screen itself.
    if (hasCompletedFirstRun)
      navigation.popTo('Tabs', { screen: 'Logbook', params: { section: getSection?.(result) } });
  });
  const { startJob: startPreview } = previewJob;
  useEffect(() => {
    startPreview();
    return () => runtime.services.files.deleteTemporaryFile(uri);
  }, [runtime, startPreview, uri]);

  const importButton = report && (
    <JobButton
      job={importJob}
      icon="import"
      label={t(`${messages}.action`)}
      isDisabled={hasTrip || hasWatch || isReportEmpty?.(report)}
    />
  );
  return (
    <StackScreen
      isForm
      title={t(`${messages}.title`)}
      footer={
        previewJob.percentage === null ? (
          importButton
        ) : (
          <JobProgress job={{ ...previewJob, cancelJob: () => navigation.goBack() }} />
        )
      }
    >
      <ScreenScroll>
        {report && (hasTrip || hasWatch) && (
          <Banner
            tone="warning"
            icon="record-circle-outline"
            title={t('transfer.busyMessage')}
            action={{
              label: t('common.open'),
              onPress: () =>
                hasTrip
                  ? navigation.popTo('Tabs', { screen: 'Map' })
                  : navigation.navigate('AnchorWatch'),
            }}
          />
        )}
        {report && renderReport(report)}
        {refusalReason !== null && (
          <EmptyState
            icon="file-alert-outline"
            tone="error"
            title={t(`${messages}.failed`)}
            message={t('transfer.refusal', { reason: refusalReason })}
            action={{ label: t('transfer.chooseAnother'), onPress: chooseFile }}
          />
        )}
        {!report && refusalReason === null && <LoadingState />}
      </ScreenScroll>
    </StackScreen>
  );
}
