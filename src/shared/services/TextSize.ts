/** The system's text size setting. */
export interface TextSize {
  getFontScale: () => number;
  /** Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}
