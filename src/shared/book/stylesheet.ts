import { getActiveLanguage } from '@/src/shared/i18n/language';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/src/shared/theme/palette';
import { BELLY_ASPECT_RATIO } from './bellySequence';
import { xml } from './markup';
import { PAGE_FORMAT } from './pageFormat';

const { accent, progressTrack, textPrimary, textSecondary } = LIGHT_PALETTE;

/** MuPDF lays out the HTML5 elements inline unless they are declared blocks. Japanese has no italic. */
function buildSharedRules(fontSource: string): string {
  return xml`@font-face { font-family: "Book Heading"; src: url("${fontSource}"); }
section, article, header, nav { display: block; }
body { font-family: Georgia, serif; line-height: 1.55; }
h1, h2, .figure { font-family: "Book Heading", Georgia, serif; font-weight: normal; line-height: 1.2; }
h1, h2, .line { overflow-wrap: break-word; }
h1 { margin: 0.5em 0 0.3em; font-size: 2.4em; text-align: center; }
p { margin: 0; }
table { width: 100%; table-layout: fixed; border-collapse: collapse; }
tr { page-break-inside: avoid; }
td { padding: 0; text-align: center; vertical-align: top; }

.opening, .dedication, .birth, .cover { text-align: center; }
.subtitle { font-size: 1.15em; }
${getActiveLanguage() === 'ja' ? null : xml`.details, .dedication { font-style: italic; }`}
.dateline, .caption { font-family: sans-serif; font-size: 0.8em; letter-spacing: 0.03em; }
.illustration img { width: 70%; max-width: 20em; }

.title-page { padding-top: 8em; }
.title-page .illustration img { width: 32%; }
.volume { margin-top: 3em; }
.dedication { padding: 10em 1.5em 0; font-size: 1.15em; }

nav h1, .belly h1 { margin: 0 0 0.6em; font-size: 1.9em; }
nav { padding-top: 1.5em; }
nav ol { margin: 0; padding: 0; list-style: none; }
nav li { padding: 0.5em 0; border-top: 1px solid ${progressTrack}; }
nav a { color: inherit; text-decoration: none; }

.chapter-opening { padding-top: 4em; page-break-after: always; }
article { margin: 0 0 2.4em; page-break-inside: avoid; }
article:last-child { margin-bottom: 0; }
article header { margin-bottom: 0.5em; }
h2 { margin: 0.15em 0 0; font-size: 1.5em; }
.line { white-space: pre-wrap; }
.photos { margin-top: 0.55em; line-height: 1; text-align: center; white-space: nowrap; page-break-inside: avoid; }
.line + .photos { margin-top: 0.9em; }
.photos img + img { margin-left: 1%; }
.photos img, .belly img { border-radius: 0.35em; vertical-align: top; }

.belly img { aspect-ratio: ${BELLY_ASPECT_RATIO}; object-fit: cover; }
.belly td { padding-bottom: 0.4em; }

.birth .subtitle { margin-top: 1.2em; }
.birth h1 { margin: 0.05em 0 0.15em; font-size: 2.8em; }
.birth .illustration img { width: 52%; }
.baby { margin-top: 1em; padding-top: 0.8em; border-top: 1px solid ${progressTrack}; page-break-inside: avoid; }
.figure { font-size: 1.35em; }
`.source;
}

/**
 * Text and background keep the reader's own colors. Many readers darken the page without matching
 * `prefers-color-scheme`, so only rules have a color, and secondary text is dimmed with opacity. Many also ignore
 * `page-break-inside`, so an entry with photos starts a page, which keeps them with their heading.
 */
export function buildEpubStylesheet(fontPath: string): string {
  return (
    buildSharedRules(fontPath) +
    xml`
:root { color-scheme: light dark; }
body { max-width: 36em; margin: 0 auto; padding: 0 4%; }
.photos img { max-height: 95vh; object-fit: contain; }
.belly { padding-top: 1em; }
.cover img { max-width: 100%; max-height: 98vh; }
.chapter-opening { padding-bottom: 3em; }
article + .with-photos { page-break-before: always; }
.details, .dateline, .caption { opacity: 0.8; }
@media (prefers-color-scheme: dark) {
  nav li, .baby { border-top-color: ${DARK_PALETTE.progressTrack}; }
}
`.source
  );
}

/** Android prints the cover to the edges and numbers the pages. iOS ignores `@page`, and keeps its margins throughout. */
export function buildPrintStylesheet(fontSource: string): string {
  const { width, height, margin } = PAGE_FORMAT;
  return (
    buildSharedRules(fontSource) +
    xml`
@page { size: ${width}pt ${height}pt; margin: ${margin}pt; @bottom-center { content: counter(page); font: 8pt Georgia, serif; color: ${textSecondary}; } }
@page front { @bottom-center { content: none; } }
@page cover { margin: 0; @bottom-center { content: none; } }
body { margin: 0; font-size: 11pt; color: ${DARK_PALETTE.surface}; }
section, nav { page-break-before: always; }
.cover { page: cover; page-break-before: auto; }
.cover img { display: block; width: 100%; }
.title-page, .dedication, nav { page: front; }
nav .separator { display: none; }
nav .details { float: right; }
.chapter-opening { padding-top: 7em; }
h1, h2, .figure { color: ${textPrimary}; }
.subtitle, .details, .caption { color: ${textSecondary}; }
.dateline { color: ${accent}; }
`.source
  );
}
