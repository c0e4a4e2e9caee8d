import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import { i18n, type MessageDescriptor } from '@lingui/core';
import { messages } from '@/src/generated/messages/en';
import { isolateText } from './textDirection';

function translateWithIsolatedValues(descriptor: MessageDescriptor): string {
  const entries = Object.entries(descriptor.values ?? {}).map(([name, value]): [string, unknown] => [
    name,
    typeof value === 'string' ? isolateText(value) : value,
  ]);
  const isolatedDescriptor = { ...descriptor, values: Object.fromEntries(entries) };
  return i18n.t(isolatedDescriptor);
}

/** Must run before the first `t`. The locale has no region, which would need `Intl.Locale`, and Hermes lacks that. */
export function activateLanguage(): void {
  i18n.loadAndActivate({ locale: 'en', messages });
  // Every macro compiles to `i18n._(descriptor)`, and Lingui has no option that isolates inserted values.
  Object.assign(i18n, { _: translateWithIsolatedValues });
}
