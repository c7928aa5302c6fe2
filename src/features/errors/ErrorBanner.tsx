import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { useFailureStore } from './failureStore';
import { t } from '../../i18n/translate';
import { Banner } from '../../ui/Banner';

/** Shows the latest failure on the focused screen. Its buttons act on all failures of that title. */
export function ErrorBanner({ style }: { style?: ViewStyle }): ReactElement | null {
  const { failures, removeFailure } = useStore(useFailureStore());
  const isFocused = useIsFocused();
  const latestFailure = failures.at(-1);
  if (!latestFailure || !isFocused) return null;
  const shownFailures = failures.filter(({ title }) => title === latestFailure.title);

  function dismissFailures(): void {
    for (const { id } of shownFailures) removeFailure(id);
  }

  function retryFailures(): void {
    dismissFailures();
    // A retry that fails adds its own failure again.
    void Promise.allSettled(shownFailures.map(async ({ retry }) => retry?.()));
  }

  return (
    <Banner
      tone="error"
      icon="alert-circle"
      title={latestFailure.title}
      message={latestFailure.reason}
      action={latestFailure.retry && { label: t('common.retry'), onPress: retryFailures }}
      onDismiss={latestFailure.requiresRetry ? undefined : dismissFailures}
      style={style}
    />
  );
}
