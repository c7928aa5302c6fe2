import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../i18n/translate';
import type { TabParamList } from '../screens/routes';
import { useColors } from '../theme/theme';
import { touchSize } from '../theme/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Today: 'weather-sunset',
  Map: 'map-outline',
  Tides: 'waves',
  Logbook: 'notebook-outline',
  Boat: 'sail-boat',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  return (
    <Row
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outline,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            label={t(`tabs.${name}`)}
            onPress={() => navigation.navigate(name, route.params)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? colors.primaryContainer : colors.surface },
              ]}
            >
              <Icon name={TAB_ICONS[name]} color={color} size={24} />
            </View>
            <Text variant="label" color={color}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', minHeight: touchSize.underway, paddingTop: 2 },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
});
