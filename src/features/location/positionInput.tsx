import type { ReactElement } from 'react';

import { useGetCurrentPosition, useGpsStatus, useLocationUpdates } from './useLocation';
import { t } from '../../i18n/translate';
import type { Position } from '../../lib/geo';
import { IconButton } from '../../ui/IconButton';
import type { InputProps } from '../../ui/Input';

function CurrentPositionButton({
  onPosition,
}: {
  onPosition: (position: Position) => void;
}): ReactElement {
  useLocationUpdates();
  const getCurrentPosition = useGetCurrentPosition('phone');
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

/** The props of a text field for a position, with a button that takes the current one. */
export function getPositionInputProps(
  onCurrentPosition: (position: Position) => void,
): InputProps & { hint: string } {
  return {
    label: t('forms.position'),
    hint: t('forms.positionHint'),
    placeholder: t('forms.positionPlaceholder'),
    autoCapitalize: 'characters',
    autoCorrect: false,
    trailing: <CurrentPositionButton onPosition={onCurrentPosition} />,
  };
}
