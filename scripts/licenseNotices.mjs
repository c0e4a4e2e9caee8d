/** Notices that no license file in `node_modules` holds. Each `license` is an SPDX identifier. */

const META_NOTICE = { license: 'MIT', copyright: 'Copyright (c) Meta Platforms, Inc. and affiliates.' };

/** Each holder comes from the package's source headers or README, or else is its author. */
export const MISSING_PACKAGE_NOTICES = {
  '@nodable/entities': { license: 'MIT', copyright: 'Copyright (c) Amit Gupta' },
  '@react-native/assets-registry': META_NOTICE,
  '@react-native/js-polyfills': {
    license: 'MIT',
    copyright: `${META_NOTICE.copyright}\nCopyright Joyent, Inc. and other Node contributors.`,
  },
  '@react-native/normalize-colors': META_NOTICE,
  '@react-native/virtualized-lists': META_NOTICE,
  badgin: { license: 'MIT', copyright: 'Copyright (c) Julian Hundeloh' },
  boolbase: { license: 'ISC', copyright: 'Copyright (c) Felix Boehm' },
  'fast-base64-decode': { license: 'MIT', copyright: 'Copyright (c) Linus Unnebäck' },
  isarray: { license: 'MIT', copyright: 'Copyright (c) 2013 Julian Gruber' },
  'metro-runtime': META_NOTICE,
  // Its license file covers only the MIT part.
  pako: { license: 'Zlib', copyright: 'Copyright (C) 1995-2013 Jean-loup Gailly and Mark Adler' },
};

/** `@expo/vector-icons` bundles these, and its license file names only the packager. */
export const ARTWORK_NOTICES = [
  { name: 'Material Design Icons', license: 'Apache-2.0', copyright: 'Copyright (c) Pictogrammers' },
];
