/** A5, in points. */
export const PAGE_FORMAT = { width: 420, height: 595, margin: 40 };

export const TEXT_WIDTH = PAGE_FORMAT.width - 2 * PAGE_FORMAT.margin;

/** In pixels: the page at the density of most phones. */
export const COVER_SIZE = { width: 3 * PAGE_FORMAT.width, height: 3 * PAGE_FORMAT.height };
