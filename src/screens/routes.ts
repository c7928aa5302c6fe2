import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  type CompositeScreenProps,
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Boat } from '../features/boat/boatRepository';
import type { CatchDraft } from '../features/catches/form/catchDraft';
import type { ChecklistEntry } from '../features/checklist/checklistRepository';
import type { MaintenanceDraft } from '../features/maintenance/useMaintenance';
import type { SpotDraft } from '../features/spots/spotDraft';
import type { SpotPin } from '../features/spots/spotRepository';
import type { TideReminder } from '../features/tides/reminders/reminderRepository';
import type { DataSetName } from '../workflows/export/dataSets';

export type TabParamList = {
  Today: undefined;
  Map: { spot?: SpotPin } | undefined;
  Tides: undefined;
  Logbook: { section?: DataSetName } | undefined;
  Boat: undefined;
};

export type StackParamList = {
  FirstRun: undefined;
  Tabs: NavigatorScreenParams<TabParamList>;
  About: undefined;
  AnchorWatch: undefined;
  Backup: undefined;
  BoatForm: { boat: Boat | null };
  CatchDetail: { catchId: string };
  CatchForm: { draft: CatchDraft; isRestored?: boolean };
  Checklist: undefined;
  ChecklistEntryForm: { entry: ChecklistEntry };
  Export: { dataSet: DataSetName };
  ImportGpx: { uri: string };
  Insights: undefined;
  KnownSpecies: undefined;
  Maintenance: undefined;
  MaintenanceForm: MaintenanceDraft;
  OfflineMaps: undefined;
  Readiness: undefined;
  Restore: { uri: string };
  Settings: undefined;
  SpotForm: { draft: SpotDraft };
  Station: { stationId: string };
  TideReminders: { stationId: string };
  TideReminderForm: { reminder: TideReminder; isNew: boolean };
  TripDetail: { tripId: string };
  TripForm: { tripId: string; name: string; startedAtMs: number };
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;

export function useStackNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
