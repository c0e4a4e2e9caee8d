import { DARK_PALETTE, LIGHT_PALETTE } from '@/src/shared/theme/palette';

/**
 * Text and background keep the reader's own colors. Many readers darken the page without matching
 * `prefers-color-scheme`, so only rules have a color, and secondary text is dimmed with opacity.
 */
export const STYLESHEET = `:root { color-scheme: light dark; }
body { max-width: 36em; margin: 0 auto; padding: 0 5%; font-family: Georgia, serif; line-height: 1.55; }
h1, h2 { font-weight: normal; line-height: 1.2; overflow-wrap: break-word; break-after: avoid; }
p { margin: 0; }
img { max-width: 100%; }

.cover { max-width: none; padding: 0; text-align: center; }
.cover img { max-height: 98vh; }

.opening { margin: 3em 0; text-align: center; }
.opening h1 { margin: 0.4em 0; font-size: 2.2em; }
.title-page { margin-top: 25%; }
.title-page .details { margin-top: 0.6em; }
.outcome { margin: 1.2em 0 2em; font-size: 1.15em; }
.moon { width: 3em; height: 3em; }
.details { font-style: italic; opacity: 0.8; }

nav ol { padding: 0; list-style: none; }
nav li { padding: 0.7em 0; border-top: 1px solid ${LIGHT_PALETTE.progressTrack}; }
nav a { color: inherit; text-decoration: none; }

article { margin: 2.5em 0; padding-top: 2em; border-top: 1px solid ${LIGHT_PALETTE.progressTrack}; }
article header { margin-bottom: 0.8em; break-inside: avoid; break-after: avoid; }
article h2 { margin: 0.25em 0 0; font-size: 1.5em; }
.dateline, figcaption { font-family: sans-serif; font-size: 0.8em; letter-spacing: 0.04em; opacity: 0.8; }
.line { white-space: pre-wrap; overflow-wrap: break-word; }

figure { margin: 1.6em 0 0; text-align: center; break-inside: avoid; page-break-inside: avoid; }
figure img { max-height: 70vh; border-radius: 0.4em; }
figcaption { margin-top: 0.3em; }

@media (prefers-color-scheme: dark) {
  nav li, article { border-top-color: ${DARK_PALETTE.progressTrack}; }
}
`;
