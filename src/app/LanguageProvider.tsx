import { useState, type ReactElement, type ReactNode } from 'react';
import { useResumeEffect } from '@/src/shared/hooks/useResumeEffect';
import { activateLanguage } from '@/src/shared/i18n/activateLanguage';
import { selectLanguage } from '@/src/shared/i18n/language';
import { useServices } from '@/src/shared/services/useServices';
import { LanguageContext } from '@/src/shared/settings/useLanguage';
import { useSettings } from '@/src/shared/settings/useSettings';

interface LanguageProviderProps {
  children: ReactNode;
}

/** Activates the language of the setting, or without one the phone's, which Android can change while the app runs. */
export function LanguageProvider({ children }: LanguageProviderProps): ReactElement {
  const { locale } = useServices();
  const [systemLanguage, setSystemLanguage] = useState(() => selectLanguage(locale.getLanguageCodes()));
  const language = useSettings().language ?? systemLanguage;

  useResumeEffect(() => setSystemLanguage(selectLanguage(locale.getLanguageCodes())));
  // It is idempotent, and an effect would run only after `children` have rendered their text.
  activateLanguage(language);

  return <LanguageContext value={language}>{children}</LanguageContext>;
}
