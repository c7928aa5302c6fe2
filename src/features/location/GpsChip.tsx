import type { ReactElement } from 'react';

import type { GpsStatus } from './gpsStatus';
import { useLocationTracker } from './locationTracker';
import { useGpsStatus } from './useLocation';
import { useAccessProblem, useGetAccessAction } from './useLocationAccess';
import { formatLength } from '../../i18n/formatQuantity';
import { t } from '../../i18n/translate';
import { useForegroundStore } from '../../services/useForegroundValue';
import type { Tone } from '../../theme/theme';
import { StatusChip } from '../../ui/StatusChip';
import { useSetting } from '../settings/settingsStore';

const STATUS_TONES: Record<GpsStatus, Tone> = {
  ready: 'success',
  searching: 'warning',
  approximate: 'warning',
  undetermined: 'neutral',
  denied: 'error',
  servicesOff: 'error',
};

export function GpsChip({ showsAccuracy = false }: { showsAccuracy?: boolean }): ReactElement {
  const status = useGpsStatus();
  const problem = useAccessProblem();
  const getAccessAction = useGetAccessAction();
  const lengthUnit = useSetting('lengthUnit');
  const accuracy = useForegroundStore(useLocationTracker(), ({ latestFix }) =>
    showsAccuracy && latestFix ? formatLength(latestFix.accuracyM, lengthUnit).text : null,
  );
  return (
    <StatusChip
      label={
        status === 'ready' && accuracy
          ? t('location.accuracy', { accuracy })
          : t('location.chip', { status: t(`location.status.${status}`) })
      }
      tone={STATUS_TONES[status]}
      onPress={problem ? getAccessAction(problem).onPress : undefined}
    />
  );
}
