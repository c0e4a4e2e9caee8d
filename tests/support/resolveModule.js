const path = require('node:path');
const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');

/** Resolves the `@/` alias. Jest caches a resolver's results, but applies `moduleNameMapper` again for each import. */
module.exports = function resolveModule(request, options) {
  const target = request.startsWith('@/') ? path.join(options.rootDir, request.slice(2)) : request;
  return resolveReactNativeModule(target, options);
};
