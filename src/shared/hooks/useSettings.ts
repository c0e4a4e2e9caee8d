import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { DEFAULT_SETTINGS, type Settings } from '@/src/shared/domain/settings';
import { selectSettings, upsertSettings } from '@/src/shared/storage/settingsRepository';
import { useStorageMutation, useStorageQuery } from './useStorage';

const SETTINGS_KEY = ['settings'];

export function useSettingsQuery(): UseQueryResult<Partial<Settings>> {
  return useStorageQuery(SETTINGS_KEY, selectSettings);
}

/** Settings are loaded before the first screen renders. */
export function useSettings(): Settings {
  return { ...DEFAULT_SETTINGS, ...useSettingsQuery().data };
}

export function useSaveSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  return useStorageMutation([SETTINGS_KEY], upsertSettings);
}
