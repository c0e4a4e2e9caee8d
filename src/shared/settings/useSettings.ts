import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';
import { useStorageMutation, useStorageQuery, type StorageQuery } from '@/src/shared/database/useStorage';
import { useRequiredContext } from '@/src/shared/hooks/useRequiredContext';
import type { Settings } from './settings';
import { selectSettings, upsertSettings } from './settingsRepository';

export const SETTINGS_KEY = ['settings'];

export const SettingsContext = createContext<Settings | null>(null);

export const SETTINGS_QUERY: StorageQuery<Partial<Settings>> = {
  queryKey: SETTINGS_KEY,
  selectData: selectSettings,
};

export function useSettingsQuery(): UseQueryResult<Partial<Settings>> {
  return useStorageQuery(SETTINGS_QUERY);
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

export function useSaveSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  return useStorageMutation([SETTINGS_KEY], upsertSettings);
}
