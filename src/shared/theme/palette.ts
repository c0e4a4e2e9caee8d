/** The night panel is the same in both themes. */
const PANEL_COLORS = {
  panelStart: '#4A1722',
  panelEnd: '#7C2438',
  onPanel: '#FFF4F2',
  onPanelSecondary: '#F7BFBF',
  panelTrack: '#FFF4F229',
  moonlight: '#FFE9C7',
  panelProgress: '#FFD9A0',
  /** The halo of the drawing. */
  panelGlow: '#F58C8C52',
};

export const LIGHT_PALETTE = {
  ...PANEL_COLORS,
  background: '#FFEFED',
  surface: '#FFFFFF',
  surfaceTint: '#FFE0DE',
  progressTrack: '#F7BFBF',
  outline: '#B48387',
  textPrimary: '#5E1F26',
  textSecondary: '#85565A',
  accent: '#B5364C',
  onAccent: '#FFFFFF',
  /** Never used for text. */
  decorative: '#FF9B9B',
  success: '#2B6B57',
  successTint: '#E0F1E9',
  highlightTint: '#FFF0CC',
  /** The second line of a graph. */
  secondSeries: '#2F5D9E',
  danger: '#B3261E',
  toast: '#5E1F26',
  onToast: '#FFE0DE',
  scrim: '#2B0D1273',
  shadow: '#5E1F2614',
  photoBackdrop: '#141215',
  onPhotoBackdrop: '#FCE9E8',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  ...PANEL_COLORS,
  background: '#1E1316',
  surface: '#2C1C21',
  surfaceTint: '#47272F',
  progressTrack: '#6E424A',
  outline: '#94696E',
  textPrimary: '#FCE9E8',
  textSecondary: '#CFA9AB',
  accent: '#FF9FA6',
  onAccent: '#3D0F17',
  decorative: '#FF9B9B',
  success: '#8FD6BA',
  successTint: '#1F3830',
  highlightTint: '#40321A',
  secondSeries: '#9EC2F5',
  danger: '#FFB4AB',
  toast: '#6E424A',
  onToast: '#FCE9E8',
  scrim: '#000000A6',
  shadow: '#00000033',
  photoBackdrop: '#141215',
  onPhotoBackdrop: '#FCE9E8',
};
