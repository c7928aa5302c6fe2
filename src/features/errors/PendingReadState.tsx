import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useFailureStore } from './failureStore';
import { t } from '../../i18n/translate';
import { EmptyState, LoadingState } from '../../ui/EmptyState';

/** Stands in for data that is still loading, or whose read has failed and awaits Retry. */
export function PendingReadState(): ReactElement {
  const hasFailed = useStore(useFailureStore(), ({ failures }) =>
    failures.some(({ requiresRetry }) => requiresRetry),
  );
  if (!hasFailed) return <LoadingState />;
  return (
    <EmptyState
      icon="database-alert-outline"
      tone="error"
      title={t('errors.notLoadedTitle')}
      message={t('errors.notLoadedMessage')}
    />
  );
}
