const ELEMENT_NAMES = 'Circle ClipPath Defs G Line LinearGradient Path Rect Stop SvgXml Text'.split(' ');

// The library's components take a tenth of a flow's time. The Android project and the preview render the real ones.
jest.doMock('react-native-svg', () => ({
  __esModule: true,
  default: 'Svg',
  ...Object.fromEntries(ELEMENT_NAMES.map((name) => [name, `Svg${name}`])),
}));
