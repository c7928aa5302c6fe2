import { t } from '../../i18n/translate';
import type { Action } from '../../ui/Button';
import { runWithBanner, useFailureStore } from '../errors/failureStore';

/** Returns a function that makes an "Open settings" action from a function that opens a page. */
export function useCreateSettingsAction(): (openPage: () => Promise<void>) => Action {
  const failures = useFailureStore();
  return (openPage) => ({
    label: t('common.openSettings'),
    onPress: () => void runWithBanner(failures, t('errors.openSettings'), openPage),
  });
}
