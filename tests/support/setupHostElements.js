/**
 * Renders the commonest components as plain host elements, since each wrapper slows both rendering and every query.
 * The Android project and the preview keep the wrappers.
 */
const SVG_ELEMENT_NAMES = 'Circle ClipPath Defs G Line LinearGradient Path Rect Stop SvgXml Text'.split(' ');

jest.doMock('react-native/Libraries/Components/View/View', () => ({ __esModule: true, default: 'View' }));
jest.doMock('react-native/Libraries/Text/Text', () => ({ __esModule: true, default: 'Text' }));
jest.doMock('react-native-svg', () => ({
  __esModule: true,
  default: 'Svg',
  ...Object.fromEntries(SVG_ELEMENT_NAMES.map((name) => [name, `Svg${name}`])),
}));
