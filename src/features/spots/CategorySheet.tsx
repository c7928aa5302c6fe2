import type { ReactElement } from 'react';

import { CATEGORY_STYLES, SPOT_CATEGORIES, type SpotCategory } from './spotCategories';
import { t } from '../../i18n/translate';
import { formatPosition } from '../../lib/coordinates';
import type { Position } from '../../lib/geo';
import { ActionTile } from '../../ui/ActionTile';
import { Row } from '../../ui/Layout';
import { Sheet } from '../../ui/Sheet';

const CATEGORY_ROWS = [SPOT_CATEGORIES.slice(0, 3), SPOT_CATEGORIES.slice(3)];

interface CategorySheetProps {
  position: Position | null;
  onSelect: (category: SpotCategory) => void;
  onClose: () => void;
}

export function CategorySheet({ position, onSelect, onClose }: CategorySheetProps): ReactElement {
  return (
    <Sheet
      title={t('spots.addWaypoint')}
      subtitle={position ? formatPosition(position) : t('location.noPosition')}
      onClose={onClose}
    >
      {CATEGORY_ROWS.map((categories) => (
        <Row key={categories[0]} gap="md" align="stretch">
          {categories.map((category) => (
            <ActionTile
              key={category}
              {...CATEGORY_STYLES[category]}
              label={t(`spots.categories.${category}`)}
              onPress={() => onSelect(category)}
            />
          ))}
        </Row>
      ))}
    </Sheet>
  );
}
