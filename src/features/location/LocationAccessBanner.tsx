import type { ReactElement } from 'react';

import { useAccessProblem, useGetAccessAction } from './useLocationAccess';
import { t } from '../../i18n/translate';
import { Banner } from '../../ui/Banner';

export function LocationAccessBanner(): ReactElement | null {
  const problem = useAccessProblem();
  const getAccessAction = useGetAccessAction();
  if (problem === null) return null;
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
