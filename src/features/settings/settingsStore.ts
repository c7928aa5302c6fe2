import { createStore, type StoreApi, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { DEFAULT_SETTINGS, type Settings, settingsSchema, type Units } from './settings';
import { t } from '../../i18n/translate';
import { parseJson } from '../../lib/parseJson';
import { createRequiredContext } from '../../lib/requiredContext';
import type { KeyValueService } from '../../services/storage';
import { type FailureStore, runWithBanner } from '../errors/failureStore';

export const SETTINGS_STORAGE_KEY = 'wakeline.settings';

export interface SettingsStore extends StoreApi<Settings> {
  loadSettings: () => Promise<void>;
  /** Applies `changes` at once and then saves them. A failed save goes to the banner. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
  /** Like `updateSettings`, for a choice of the user's that a restore must not replace. */
  setPreference: (changes: Partial<Settings>) => Promise<void>;
}

export function createSettingsStore(
  keyValue: KeyValueService,
  failures: FailureStore,
): SettingsStore {
  const store = createStore(() => DEFAULT_SETTINGS);

  async function loadSettings(): Promise<void> {
    const json = await keyValue.getItem(SETTINGS_STORAGE_KEY);
    if (json === null) return;
    const settings = parseJson(json, settingsSchema);
    if (settings) {
      store.setState(settings);
      return;
    }
    await updateSettings({ hasCompletedFirstRun: true });
    const title = t('settings.resetTitle');
    failures.getState().addFailure({ id: title, title, reason: t('settings.resetReason') });
  }

  function updateSettings(changes: Partial<Settings>): Promise<void> {
    store.setState(changes);
    return runWithBanner(failures, t('settings.saveFailed'), () =>
      keyValue.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(store.getState())),
    );
  }

  return {
    ...store,
    loadSettings,
    updateSettings,
    setPreference: (changes) =>
      updateSettings({ ...changes, hasCustomSettings: store.getState().hasCompletedFirstRun }),
  };
}

export const [SettingsStoreContext, useSettingsStore] =
  createRequiredContext<SettingsStore>('SettingsStoreContext');

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useSettingsStore(), (settings) => settings[key]);
}

export function useUnits(): Units {
  return useStore(
    useSettingsStore(),
    useShallow(({ distanceUnit, speedUnit, lengthUnit }) => ({
      distanceUnit,
      speedUnit,
      lengthUnit,
    })),
  );
}
