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

import type { CatchDraft } from '../features/catches/form/catchDraft';
import type { SpotPin } from '../features/spots/spotRepository';
import type { SpotDraft } from '../features/spots/useMarkSpot';
import type { TideReminder } from '../features/tides/reminders/reminderRepository';

export type TabParamList = {
  Today: undefined;
  Map: { spot?: SpotPin } | undefined;
  Tides: undefined;
  Logbook: undefined;
  Boat: undefined;
};

export type StackParamList = {
  FirstRun: undefined;
  Tabs: NavigatorScreenParams<TabParamList>;
  AnchorWatch: undefined;
  CatchDetail: { catchId: string };
  CatchForm: { draft: CatchDraft; isRestored?: boolean };
  Insights: undefined;
  KnownSpecies: undefined;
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
