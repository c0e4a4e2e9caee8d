import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RadioCard } from '@/src/components/fields/RadioCard';
import { SaveError } from '@/src/components/fields/SaveError';
import { Sheet } from '@/src/components/modals/Sheet';
import { LANGUAGES } from '@/src/shared/i18n/language';
import { useSaveSettings, useSettings } from '@/src/shared/settings/useSettings';
import { LANGUAGE_NAMES } from './localeText';

export function LanguageScreen(): ReactElement {
  const { language } = useSettings();
  const { mutate: saveSettings, error } = useSaveSettings();

  return (
    <Sheet title={t`Language`} subtitle={t`What you wrote stays as you wrote it.`}>
      <View role="radiogroup" aria-label={t`Language`}>
        {[null, ...LANGUAGES].map((option) => (
          <RadioCard
            key={option}
            label={option ? LANGUAGE_NAMES[option] : t`Same as your phone`}
            isChecked={option === language}
            onPress={() => saveSettings({ language: option })}
          />
        ))}
      </View>
      <SaveError error={error} />
    </Sheet>
  );
}
