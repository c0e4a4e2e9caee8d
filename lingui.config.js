const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'ja'],
  catalogs: [{ path: 'locales/{locale}', include: ['src'], exclude: ['**/*.test.*', 'src/generated/**'] }],
  catalogsMergePath: 'src/generated/messages/{locale}',
  compileNamespace: 'ts',
  // Without file names, moving code leaves the catalog unchanged.
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
  orderBy: 'message',
};
