import type { ReactElement } from 'react';

import { formatCount } from '../../i18n/formatQuantity';
import { HeroCard } from '../../ui/HeroCard';
import { Instrument } from '../../ui/Instrument';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';

export function CountsHero({
  title,
  counts,
}: {
  title: string;
  counts: [label: string, count: number][];
}): ReactElement {
  return (
    <HeroCard>
      <Text role="heading" variant="section" color="onHero">
        {title}
      </Text>
      <Row justify="space-between" gap="sm" wrap>
        {counts.map(([label, count]) => (
          <Instrument key={label} isOnHero label={label} quantity={formatCount(count)} />
        ))}
      </Row>
    </HeroCard>
  );
}
