import type { ReactElement } from 'react';

import { formatTideHeight } from '../../../i18n/formatQuantity';
import { t } from '../../../i18n/translate';
import { Icon } from '../../../ui/Icon';
import { Figure } from '../../../ui/Instrument';
import { Column, Row } from '../../../ui/Layout';
import { Caption, Text } from '../../../ui/Text';
import { useSetting } from '../../settings/settingsStore';
import type { Tide } from '../tide';
import { TREND_ICONS } from '../tideText';

/** The height and trend now, for a hero card. */
export function CurrentTide({ tide }: { tide: Tide }): ReactElement {
  return (
    <Column accessible>
      <Figure
        isOnHero
        size="figureLarge"
        quantity={formatTideHeight(tide.heightM, useSetting('lengthUnit'))}
      />
      <Row gap="xs">
        <Icon name={TREND_ICONS[tide.trend]} color="tideCurve" size={18} />
        <Text variant="bodyStrong" color="tideCurve">
          {t(`tides.trends.${tide.trend}`)}
        </Text>
        {tide.isEstimated && <Caption color="fishingBand">{t('tides.estimated')}</Caption>}
      </Row>
    </Column>
  );
}
