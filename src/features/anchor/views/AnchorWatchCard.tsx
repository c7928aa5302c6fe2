import type { ReactElement } from 'react';

import { t } from '../../../i18n/translate';
import { ListCard } from '../../../ui/Card';
import { IconTile } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { Caption } from '../../../ui/Text';
import { useSetting } from '../../settings/settingsStore';
import { useAnchorWatch } from '../anchorMonitor';
import { describeDrift } from '../anchorText';
import { WatchStatusChip } from './WatchStatusChip';
import { useIsForegroundOnly, useWatchStatus } from '../useWatchStatus';

export function AnchorWatchCard({ onPress }: { onPress: () => void }): ReactElement | null {
  const lengthUnit = useSetting('lengthUnit');
  const drift = useAnchorWatch((watch) => describeDrift(watch, lengthUnit));
  const hasFix = useWatchStatus() !== 'noFix';
  const isForegroundOnly = useIsForegroundOnly();
  if (drift === null) return null;
  return (
    <ListCard>
      <ListRow
        title={t('anchor.isOn')}
        subtitle={hasFix ? drift : t('location.waitingForFix')}
        leading={<IconTile name="anchor" />}
        wideTrailing={<WatchStatusChip />}
        onPress={onPress}
      >
        {isForegroundOnly && (
          <Caption color="warning">{t('anchor.limits.foregroundOnlyTitle')}</Caption>
        )}
      </ListRow>
    </ListCard>
  );
}
