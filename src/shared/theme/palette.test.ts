import { DARK_PALETTE, LIGHT_PALETTE } from './palette';

const SURFACES = ['background', 'surface', 'surfaceTint', 'highlightTint'];

const TEXT_PAIRS = [
  ...['textPrimary', 'textSecondary', 'accent', 'danger'].flatMap((text) =>
    SURFACES.map((surface) => [text, surface]),
  ),
  ...['onPanel', 'onPanelSecondary', 'moonlight'].map((text) => [text, 'panelEnd']),
  ['panelStart', 'moonlight'],
  ['onAccent', 'accent'],
  ['success', 'successTint'],
  ['success', 'surface'],
  ['onToast', 'toast'],
  ['onPhotoBackdrop', 'photoBackdrop'],
];

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 4.5', (text, surface) => {
    expect(calculateContrast(palette[text], palette[surface])).toBeGreaterThanOrEqual(4.5);
  });

  it('gives an input outline a contrast of at least 3', () => {
    expect(calculateContrast(palette.outline, palette.surface)).toBeGreaterThanOrEqual(3);
  });
});
