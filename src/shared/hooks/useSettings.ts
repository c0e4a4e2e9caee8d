import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';
import type { Settings } from '@/src/shared/domain/settings';
import { useRequiredContext } from '@/src/shared/services/useRequiredContext';
import { selectSettings, upsertSettings } from '@/src/shared/storage/settingsRepository';
import { useStorageMutation, useStorageQuery } from './useStorage';

const SETTINGS_KEY = ['settings'];

export const SettingsContext = createContext<Settings | null>(null);

export function useSettingsQuery(): UseQueryResult<Partial<Settings>> {
  return useStorageQuery(SETTINGS_KEY, selectSettings);
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

export function useSaveSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  return useStorageMutation([SETTINGS_KEY], upsertSettings);
}
