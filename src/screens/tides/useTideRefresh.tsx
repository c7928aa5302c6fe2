import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { t } from '../../i18n/translate';
import { useColors } from '../../theme/theme';
import { IconButton } from '../../ui/IconButton';
import { refreshStations, useIsRefreshingTides } from '../../workflows/refreshTides';
import { useRuntime } from '../../workflows/runtime';

interface TideRefresh {
  refreshButton: ReactElement;
  refreshControl: ReactElement<RefreshControlProps>;
}

/** Returns the Refresh button and the pull-down control for `stationIds`. */
export function useTideRefresh(stationIds: string[]): TideRefresh {
  const runtime = useRuntime();
  const { primary } = useColors();
  const isRefreshing = useIsRefreshingTides();
  const [isPulled, setIsPulled] = useState(false);

  async function refreshOnPull(): Promise<void> {
    setIsPulled(true);
    await refreshStations(runtime, stationIds);
    setIsPulled(false);
  }

  return {
    refreshButton: (
      <IconButton
        label={t('tides.refresh')}
        icon="refresh"
        color="primary"
        isBusy={isRefreshing}
        onPress={() => void refreshStations(runtime, stationIds)}
      />
    ),
    refreshControl: (
      <RefreshControl
        refreshing={isPulled}
        onRefresh={() => void refreshOnPull()}
        tintColor={primary}
        colors={[primary]}
      />
    ),
  };
}
