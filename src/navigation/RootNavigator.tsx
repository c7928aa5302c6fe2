import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { TabNavigator } from './TabNavigator';
import { useSetting } from '../features/settings/settingsStore';
import { AboutScreen } from '../screens/boat/AboutScreen';
import { BoatFormScreen } from '../screens/boat/BoatFormScreen';
import { ChecklistEntryFormScreen } from '../screens/boat/ChecklistEntryFormScreen';
import { ChecklistScreen } from '../screens/boat/ChecklistScreen';
import { MaintenanceFormScreen } from '../screens/boat/MaintenanceFormScreen';
import { MaintenanceScreen } from '../screens/boat/MaintenanceScreen';
import { OfflineMapsScreen } from '../screens/boat/OfflineMapsScreen';
import { ReadinessScreen } from '../screens/boat/ReadinessScreen';
import { SettingsScreen } from '../screens/boat/SettingsScreen';
import { FirstRunScreen } from '../screens/firstRun/FirstRunScreen';
import { CatchDetailScreen } from '../screens/logbook/CatchDetailScreen';
import { CatchFormScreen } from '../screens/logbook/CatchFormScreen';
import { InsightsScreen } from '../screens/logbook/InsightsScreen';
import { KnownSpeciesScreen } from '../screens/logbook/KnownSpeciesScreen';
import { SpotFormScreen } from '../screens/logbook/SpotFormScreen';
import { TripDetailScreen } from '../screens/logbook/TripDetailScreen';
import { TripFormScreen } from '../screens/logbook/TripFormScreen';
import { AnchorWatchScreen } from '../screens/map/AnchorWatchScreen';
import type { StackParamList } from '../screens/routes';
import { StationScreen } from '../screens/tides/StationScreen';
import { TideReminderFormScreen } from '../screens/tides/TideReminderFormScreen';
import { TideRemindersScreen } from '../screens/tides/TideRemindersScreen';
import { BackupScreen } from '../screens/transfer/BackupScreen';
import { ExportScreen } from '../screens/transfer/ExportScreen';
import { ImportGpxScreen } from '../screens/transfer/ImportGpxScreen';
import { RestoreScreen } from '../screens/transfer/RestoreScreen';
import { useColors } from '../theme/theme';

const Stack = createNativeStackNavigator<StackParamList>();

// From iOS 26 a back swipe can start anywhere, and would compete with maps, sliders and charts.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
// Forms are pushed and not presented, because a native modal would cover dialogs and toasts.
const FORM_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 250 } as const;

export function RootNavigator(): ReactElement {
  const hasCompletedFirstRun = useSetting('hasCompletedFirstRun');
  const { background } = useColors();
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {hasCompletedFirstRun ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="CatchDetail" component={CatchDetailScreen} />
            <Stack.Screen name="Checklist" component={ChecklistScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="Insights" component={InsightsScreen} />
            <Stack.Screen name="KnownSpecies" component={KnownSpeciesScreen} />
            <Stack.Screen name="Maintenance" component={MaintenanceScreen} />
            <Stack.Screen name="OfflineMaps" component={OfflineMapsScreen} />
            <Stack.Screen name="Readiness" component={ReadinessScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Station" component={StationScreen} />
            <Stack.Screen name="TideReminders" component={TideRemindersScreen} />
            <Stack.Screen name="TripDetail" component={TripDetailScreen} />
            <Stack.Group screenOptions={FORM_OPTIONS}>
              <Stack.Screen name="AnchorWatch" component={AnchorWatchScreen} />
              <Stack.Screen name="BoatForm" component={BoatFormScreen} />
              <Stack.Screen name="CatchForm" component={CatchFormScreen} />
              <Stack.Screen name="ChecklistEntryForm" component={ChecklistEntryFormScreen} />
              <Stack.Screen name="ImportGpx" component={ImportGpxScreen} />
              <Stack.Screen name="MaintenanceForm" component={MaintenanceFormScreen} />
              <Stack.Screen name="SpotForm" component={SpotFormScreen} />
              <Stack.Screen name="TideReminderForm" component={TideReminderFormScreen} />
              <Stack.Screen name="TripForm" component={TripFormScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="FirstRun" component={FirstRunScreen} />
        )}
        <Stack.Screen
          name="Restore"
          component={RestoreScreen}
          options={FORM_OPTIONS}
          navigationKey={hasCompletedFirstRun ? 'app' : 'firstRun'}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
