import type { ReactElement } from 'react';

import { useGetCurrentPosition, useGpsStatus, useLocationUpdates } from './useLocation';
import { t } from '../../i18n/translate';
import type { Position } from '../../lib/geo';
import { IconButton } from '../../ui/IconButton';

/** The button inside a position field. It is enabled while the GPS is Ready. */
export function CurrentPositionButton({
  onPosition,
}: {
  onPosition: (position: Position) => void;
}): ReactElement {
  useLocationUpdates();
  const getCurrentPosition = useGetCurrentPosition();
  return (
    <IconButton
      label={t('forms.useCurrentPosition')}
      icon="crosshairs-gps"
      color="primary"
      isDisabled={useGpsStatus() !== 'ready'}
      onPress={() => {
        const position = getCurrentPosition();
        if (position) onPosition(position);
      }}
    />
  );
}
