import type { ReactElement } from 'react';

import type { Job } from './useJob';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import type { IconName } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useKeepAwake } from '../../ui/useKeepAwake';

export function JobProgress({ job: { percentage, cancelJob } }: { job: Job }): ReactElement | null {
  // The phone suspends the app, and so the job, when the screen locks.
  useKeepAwake(percentage !== null);
  if (percentage === null) return null;
  return (
    <Row gap="lg">
      <Column fill accessible role="progressbar" aria-valuenow={percentage} gap="xs">
        <Text variant="bodyStrong">{t('transfer.progress', { percentage })}</Text>
        <ProgressBar fraction={percentage / 100} />
      </Column>
      <Button isLarge variant="outlined" label={t('common.cancel')} onPress={cancelJob} />
    </Row>
  );
}

interface JobButtonProps {
  job: Job;
  label: string;
  icon: IconName;
  isDisabled?: boolean;
}

/** Starts a job, and turns into its progress and a Cancel button while it runs. */
export function JobButton({ job, ...buttonProps }: JobButtonProps): ReactElement {
  return job.percentage === null ? (
    <Button isLarge {...buttonProps} onPress={job.startJob} />
  ) : (
    <JobProgress job={job} />
  );
}
