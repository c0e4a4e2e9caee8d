import { createContext } from 'react';
import { useRequiredContext } from '@/src/shared/hooks/useRequiredContext';
import type { Language } from '@/src/shared/i18n/language';

export const LanguageContext = createContext<Language | null>(null);

/** Returns the language of the messages. Text that is already rendered needs a remount to follow a change. */
export function useLanguage(): Language {
  return useRequiredContext(LanguageContext, 'LanguageContext');
}
