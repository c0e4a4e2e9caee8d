require('@/src/shared/i18n/activateLanguage').activateLanguage();

afterEach(() => globalThis.setTimeZone('UTC'));
