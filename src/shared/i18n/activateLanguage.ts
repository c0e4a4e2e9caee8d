import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import { i18n } from '@lingui/core';
import { messages } from '@/src/generated/messages/en';

/** Must run before the first `t`. The locale has no region, which would need `Intl.Locale`, and Hermes lacks that. */
export function activateLanguage(): void {
  i18n.loadAndActivate({ locale: 'en', messages });
}
