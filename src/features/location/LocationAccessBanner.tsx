import type { ReactElement } from 'react';

import { useAccessProblem, useGetAccessAction } from './useLocationAccess';
import { t } from '../../i18n/translate';
import { Banner } from '../../ui/Banner';
import { useSetting } from '../settings/settingsStore';

export function LocationAccessBanner({
  isQuietInDemo = false,
}: {
  isQuietInDemo?: boolean;
}): ReactElement | null {
  // The demo needs no permission, so it does not press for one that was never asked for.
  const isQuiet = useSetting('demoMode') && isQuietInDemo;
  const problem = useAccessProblem();
  const getAccessAction = useGetAccessAction();
  if (problem === null || (problem === 'undetermined' && isQuiet)) return null;
  return (
    <Banner
      tone="warning"
      icon="crosshairs-off"
      title={t(`location.problems.${problem}.title`)}
      message={t(`location.problems.${problem}.message`)}
      action={getAccessAction(problem)}
    />
  );
}
