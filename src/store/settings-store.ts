import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/domain/settings';

import { openPersistedStore, type PersistedStore } from './persisted-store';

export const SETTINGS_STORAGE_KEY = 'fivefinch.settings.v1';

export type SettingsStore = PersistedStore<Settings>;

export function openSettingsStore(
  onInvalidValue: (error: unknown) => void,
): Promise<SettingsStore> {
  return openPersistedStore({
    storageKey: SETTINGS_STORAGE_KEY,
    schema: settingsSchema,
    defaultState: DEFAULT_SETTINGS,
    onInvalidValue,
  });
}
