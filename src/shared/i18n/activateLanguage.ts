import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ja.js';
import { i18n, type MessageDescriptor, type Messages } from '@lingui/core';
import { messages as englishMessages } from '@/src/generated/messages/en';
import { messages as japaneseMessages } from '@/src/generated/messages/ja';
import type { Language } from './language';
import { isolateText } from './textDirection';

const CATALOGS: Record<Language, Messages> = { en: englishMessages, ja: japaneseMessages };

function translateWithIsolatedValues(descriptor: MessageDescriptor): string {
  const entries = Object.entries(descriptor.values ?? {}).map(([name, value]): [string, unknown] => [
    name,
    typeof value === 'string' ? isolateText(value) : value,
  ]);
  const isolatedDescriptor = { ...descriptor, values: Object.fromEntries(entries) };
  return i18n.t(isolatedDescriptor);
}

// Every macro compiles to `i18n._(descriptor)`, and Lingui has no option that isolates inserted values.
Object.assign(i18n, { _: translateWithIsolatedValues });

/** Must run before the first `t`. The locale has no region, which would need `Intl.Locale`, and Hermes lacks that. */
export function activateLanguage(language: Language): void {
  if (i18n.locale !== language) i18n.loadAndActivate({ locale: language, messages: CATALOGS[language] });
}
