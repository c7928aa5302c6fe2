import type { ReactElement } from 'react';

import { CATEGORY_STYLES } from './spotCategories';
import type { Spot } from './spotRepository';
import { t } from '../../i18n/translate';
import { formatPosition } from '../../lib/coordinates';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Caption } from '../../ui/Text';

export function SpotRow({ spot, onPress }: { spot: Spot; onPress: () => void }): ReactElement {
  const { icon, tone } = CATEGORY_STYLES[spot.category];
  const category = t(`spots.categories.${spot.category}`);
  return (
    <ListRow
      title={spot.name}
      subtitle={formatPosition(spot)}
      leading={<IconTile name={icon} tone={tone} size={44} />}
      onPress={onPress}
    >
      <Caption numberOfLines={1}>
        {spot.notes === '' ? category : `${category} · ${spot.notes}`}
      </Caption>
    </ListRow>
  );
}
