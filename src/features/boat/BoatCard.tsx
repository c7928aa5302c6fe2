import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Boat } from './boatRepository';
import { formatEngineHours, formatMeasurement } from '../../i18n/formatQuantity';
import { joinDetails, t } from '../../i18n/translate';
import { UNIT_FAMILIES } from '../../lib/units';
import { HERO_SHADE_COLOR, radius } from '../../theme/tokens';
import { HeroCard } from '../../ui/HeroCard';
import { Icon } from '../../ui/Icon';
import { Instrument } from '../../ui/Instrument';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useSetting } from '../settings/settingsStore';

export function BoatCard({
  boat,
  onPress,
}: {
  boat: Boat | null;
  onPress: () => void;
}): ReactElement {
  const lengthUnit = useSetting('lengthUnit');
  const isOwnBoat = boat?.isDemo === false;
  const description = boat
    ? joinDetails(boat.type, boat.isDemo ? t('common.demo') : boat.engine)
    : t('boat.addMessage');
  return (
    <Touchable label={t(isOwnBoat ? 'boat.edit' : 'boat.add')} onPress={onPress}>
      <HeroCard>
        <Row gap="md">
          <Column align="center" justify="center" style={styles.tile}>
            <Icon name="sail-boat" color="onHero" size={32} />
          </Column>
          <Column fill>
            <Text variant="heading" color="onHero" numberOfLines={2}>
              {boat?.name ?? t('boat.add')}
            </Text>
            {description !== '' && <Text color="onHeroVariant">{description}</Text>}
          </Column>
          <Icon name={isOwnBoat ? 'pencil-outline' : 'plus'} color="onHero" />
        </Row>
        {boat && (
          <Row justify="space-between" gap="sm" wrap>
            <Instrument
              isOnHero
              label={t('boat.length')}
              quantity={formatMeasurement(boat.lengthM, lengthUnit)}
            />
            <Instrument
              isOnHero
              label={t('boat.fuel')}
              quantity={formatMeasurement(boat.fuelCapacityL, UNIT_FAMILIES[lengthUnit].volume)}
            />
            <Instrument
              isOnHero
              label={t('boat.engineHours')}
              quantity={formatEngineHours(boat.engineHours)}
            />
          </Row>
        )}
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: 56, height: 56, borderRadius: radius.input, backgroundColor: HERO_SHADE_COLOR },
});
