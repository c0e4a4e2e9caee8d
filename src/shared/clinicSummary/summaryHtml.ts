import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { xml, type Markup } from '@/src/shared/book/markup';
import type { PageFormat } from '@/src/shared/services/transferServices';
import { LIGHT_PALETTE } from '@/src/shared/theme/palette';
import type { ClinicSummary, SummaryFact, SummaryQuestions, SummaryTable } from './ClinicSummary';

const MARGIN = 36;
const A4: PageFormat = { width: 595, height: 842, margin: MARGIN };
const LETTER: PageFormat = { width: 612, height: 792, margin: MARGIN };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PR'];

const { textPrimary, textSecondary, accent, progressTrack, surfaceTint } = LIGHT_PALETTE;

/**
 * A line is 14pt high, and a heading two lines. iOS prints a CSS point up to 7% larger than Chromium, so the body is
 * shorter than a Letter page by that much. Its limit keeps an unusually wide font from starting a second page.
 */
const STYLESHEET = `@page { margin: ${MARGIN}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body { color: ${textPrimary}; font: 9.5pt/14pt Helvetica, Roboto, Arial, sans-serif; -webkit-text-size-adjust: none; }
main { max-height: 672pt; overflow: hidden; }
h1, h2 { font-family: Georgia, serif; }
header, .heading { display: flex; align-items: baseline; justify-content: space-between; gap: 12pt; white-space: nowrap; }
header { height: 30pt; }
h1 { font-size: 20pt; line-height: 24pt; }
h2 { color: ${accent}; font-size: 12pt; }
.name { display: flex; gap: 6pt; height: 26pt; padding: 4pt 0 8pt; }
.blank { width: 50%; border-bottom: 0.5pt solid ${textSecondary}; }
.facts { display: flex; gap: 12pt; height: 60pt; padding: 7pt 12pt; border: 1pt solid ${progressTrack}; border-radius: 8pt; }
.facts div { flex: 1; white-space: nowrap; }
.value { font-weight: bold; font-size: 14pt; line-height: 18pt; }
.heading { height: 28pt; padding-top: 11pt; border-bottom: 1pt solid ${progressTrack}; }
.caption, footer { color: ${textSecondary}; font-size: 8.5pt; }
.row { display: flex; height: 14pt; border-bottom: 0.5pt solid ${surfaceTint}; }
.row * { flex: none; overflow: hidden; padding-right: 6pt; text-overflow: ellipsis; white-space: nowrap; }
.row :nth-child(1) { width: 19%; }
.row :nth-child(2) { width: 22%; }
.row :nth-child(3) { width: 14%; }
.row :nth-child(4) { width: 45%; }
ol { padding-left: 20pt; overflow-wrap: anywhere; }
footer { padding-top: 8pt; }`;

export function getSummaryPageFormat(regionCode: string | null): PageFormat {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? LETTER : A4;
}

function renderFact({ label, value, detail }: SummaryFact): Markup {
  return xml`<div><p class="caption">${label}</p><p class="value">${value}</p><p class="caption">${detail}</p></div>`;
}

function renderHeading({ title, caption }: SummaryTable | SummaryQuestions): Markup {
  return xml`<div class="heading"><h2>${title}</h2><p class="caption">${caption}</p></div>`;
}

function renderTable(table: SummaryTable | null): Markup | null {
  if (!table) return null;
  const rows = table.rows.map(
    ({ date, week, value, detail }) =>
      xml`<div class="row"><span>${date}</span><span>${week}</span><b>${value}</b><span>${detail}</span></div>`,
  );
  return xml`<section>${renderHeading(table)}${rows}</section>`;
}

function renderQuestions(questions: SummaryQuestions | null): Markup | null {
  if (!questions) return null;
  const items = questions.texts.map((text) => xml`<li><bdi>${text}</bdi></li>`);
  return xml`<section>${renderHeading(questions)}<ol>${items}</ol></section>`;
}

export function renderSummaryHtml(summary: ClinicSummary): string {
  const { title, dateText, facts, bloodPressure, motherWeights, babyWeights, questions } = summary;
  return xml`<!DOCTYPE html>
<html lang="${i18n.locale}">
<head><meta charset="utf-8"><title>${title}</title><style>${{ source: STYLESHEET }}</style></head>
<body><main>
<header><h1>${title}</h1><p>${dateText}</p></header>
<p class="name"><span class="caption">${t({ context: 'patient', message: 'Name' })}</span><span class="blank"></span></p>
<div class="facts">${facts.map(renderFact)}</div>
${[bloodPressure, motherWeights, babyWeights].map(renderTable)}
${renderQuestions(questions)}
<footer>${t`Entered by the patient in Tenmoon. Not a clinical record.`}</footer>
</main></body>
</html>`.source;
}
