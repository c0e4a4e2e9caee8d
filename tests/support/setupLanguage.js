const { activateLanguage } = require('@/src/shared/i18n/activateLanguage');

activateLanguage('en');

afterEach(() => {
  activateLanguage('en');
  globalThis.setTimeZone('UTC');
});
