import type { ReactElement } from 'react';

import { t } from '../../i18n/translate';
import { ListCard } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Caption } from '../../ui/Text';
import { ScreenScroll, TabScreen } from '../layout/Screen';
import type { TabScreenProps } from '../routes';

export function BoatScreen({ navigation }: TabScreenProps<'Boat'>): ReactElement {
  return (
    <TabScreen title={t('tabs.Boat')}>
      <ScreenScroll>
        <ListCard>
          <ListRow
            leading={<IconTile name="cog-outline" />}
            title={t('settings.title')}
            subtitle={t('boat.settingsSummary')}
            onPress={() => navigation.navigate('Settings')}
          />
        </ListCard>
        <Caption align="center">{t('common.notForNavigation')}</Caption>
      </ScreenScroll>
    </TabScreen>
  );
}
