import type { ReactElement } from 'react';

import type { Station } from '../../features/tides/tideTypes';
import { useFavouriteIds, useStationReminders } from '../../features/tides/useTides';
import { t } from '../../i18n/translate';
import { useConfirm } from '../../ui/ConfirmDialog';
import { IconButton } from '../../ui/IconButton';
import { useSetFavourite } from '../../workflows/useSetFavourite';

export function FavouriteButton({ station }: { station: Station }): ReactElement {
  const isFavourite = useFavouriteIds()?.includes(station.id) ?? false;
  const reminderCount = useStationReminders(station.id)?.length ?? 0;
  const setFavourite = useSetFavourite();
  const confirm = useConfirm();

  function toggleFavourite(): void {
    setFavourite({ stationId: station.id, isFavourite: !isFavourite });
  }

  function confirmRemoval(): void {
    confirm({
      title: t('tides.removeTitle', { name: station.name }),
      message: t('tides.removeMessage', { count: reminderCount }),
      action: { label: t('common.remove'), onPress: toggleFavourite },
      isDestructive: true,
    });
  }

  return (
    <IconButton
      label={t(isFavourite ? 'tides.removeFavourite' : 'tides.addFavourite', {
        name: station.name,
      })}
      icon={isFavourite ? 'star' : 'star-outline'}
      color="primary"
      onPress={reminderCount > 0 ? confirmRemoval : toggleFavourite}
    />
  );
}
