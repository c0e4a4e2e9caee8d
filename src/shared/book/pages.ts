import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { formatRowCount } from '@/src/shared/database/RecordType';
import { formatFullDate, formatMediumDate } from '@/src/shared/dates/dateText';
import { ENTRY_TYPE, PHOTO_TYPE, type DiaryEntry, type DiaryPhoto } from '@/src/shared/diary/diaryRecords';
import { groupPhotosByEntry } from '@/src/shared/diary/mergeDiary';
import { formatPhotoKind } from '@/src/shared/diary/photoKinds';
import { joinDetails } from '@/src/shared/i18n/textFormat';
import { MONTH_COUNT } from '@/src/shared/pregnancy/gestation';
import {
  formatMonthWeekRange,
  formatPeriodTitle,
  formatWeekLabel,
} from '@/src/shared/pregnancy/gestationLabels';
import { groupByPeriod, type PeriodGroup } from '@/src/shared/pregnancy/pregnancyPeriod';
import { getPregnancyPolicy } from '@/src/shared/pregnancy/pregnancyPolicy';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import type { BookRecords } from './BookRecords';
import { formatEntryDateSpan, formatOutcomeLine, getBookTitle } from './bookText';
import { COVER_IMAGE_PATH, PHOTO_DIRECTORY, STYLESHEET_PATH } from './epubNames';
import { buildMoonOrnament } from './illustrations';
import { serializeDocument, xml, type Markup } from './markup';

const CRESCENT_MONTH = 3;

export interface BookPage {
  /** The manifest id, and the file name without `.xhtml`. */
  id: string;
  /** The manifest item's `properties`. */
  properties: 'nav' | 'svg' | null;
  source: string;
}

function buildDocument(title: string, body: Markup): string {
  return serializeDocument(xml`<!DOCTYPE html>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops" lang="${i18n.locale}" xml:lang="${i18n.locale}">
<head>
<meta charset="UTF-8"/>
<title>${title}</title>
<link rel="stylesheet" type="text/css" href="${STYLESHEET_PATH}"/>
</head>
${body}
</html>`);
}

function buildCoverPage(title: string): BookPage {
  const body = xml`<body class="cover" epub:type="cover"><img src="${COVER_IMAGE_PATH}" alt="${title}"/></body>`;
  return { id: 'cover', properties: null, source: buildDocument(t`Cover`, body) };
}

function buildTitlePage({ pregnancy, entries, photos }: BookRecords): BookPage {
  const title = getBookTitle(pregnancy);
  const outcomeLine = formatOutcomeLine(pregnancy);
  const counts = joinDetails(
    formatRowCount(ENTRY_TYPE, entries.length),
    photos.length > 0 && formatRowCount(PHOTO_TYPE, photos.length),
  );
  const body = xml`<body><section class="opening title-page" epub:type="titlepage">
${buildMoonOrnament(CRESCENT_MONTH)}
<h1>${title}</h1>
${outcomeLine && xml`<p class="outcome">${outcomeLine}</p>`}
<p class="details">${formatEntryDateSpan(entries)}</p>
<p class="details">${counts}</p>
</section></body>`;
  return { id: 'title', properties: 'svg', source: buildDocument(title, body) };
}

function buildContentsPage(chapters: PeriodGroup<DiaryEntry>[]): BookPage {
  const items = chapters.map(
    ({ key, period, items: entries }) =>
      xml`<li><a href="${key}.xhtml">${formatPeriodTitle(period)} <span class="details">· ${formatEntryDateSpan(entries)}</span></a></li>`,
  );
  const body = xml`<body><nav epub:type="toc" role="doc-toc">
<h1 class="opening">${t`Contents`}</h1>
<ol>
${items}
</ol>
</nav></body>`;
  return { id: 'contents', properties: 'nav', source: buildDocument(t`Contents`, body) };
}

/** Each line is its own paragraph, so that each finds its own writing direction. */
function buildTextLines(text: string): Markup[] {
  if (text === '') return [];
  return text.split(/\r\n|\r|\n/).map((line) => xml`<p class="line" dir="auto">${line || xml`<br/>`}</p>`);
}

function buildFigure(photo: DiaryPhoto, entry: DiaryEntry, weekLabel: string): Markup {
  const label = photo.kind === 'other' ? t`Photo` : formatPhotoKind(photo.kind);
  return xml`<figure>
<img src="${PHOTO_DIRECTORY}${photo.fileName}" alt="${label}, ${formatMediumDate(entry.date)}"/>
<figcaption>${joinDetails(label, weekLabel)}</figcaption>
</figure>`;
}

function buildArticle(pregnancy: Pregnancy, entry: DiaryEntry, photos: DiaryPhoto[]): Markup {
  const weekLabel = formatWeekLabel(pregnancy, entry.date);
  const isBirthDate = getPregnancyPolicy(pregnancy).isBirthVisible && entry.date === pregnancy.endDate;
  const dateline = joinDetails(formatFullDate(entry.date), weekLabel, isBirthDate && t`the day of the birth`);
  return xml`<article>
<header>
<p class="dateline">${dateline}</p>
${entry.title.trim() && xml`<h2 dir="auto">${entry.title}</h2>`}
</header>
${buildTextLines(entry.body)}
${photos.map((photo) => buildFigure(photo, entry, weekLabel))}
</article>`;
}

function formatChapterWeeks(month: number, isPastDue: boolean): string {
  const weekRange = formatMonthWeekRange(month);
  return isPastDue ? t`${weekRange} and beyond` : weekRange;
}

function buildChapterPage(
  pregnancy: Pregnancy,
  { key, period, items: entries }: PeriodGroup<DiaryEntry>,
  photosByEntry: Map<string, DiaryPhoto[]>,
): BookPage {
  const title = formatPeriodTitle(period);
  const month = period.type === 'month' ? period.month : null;
  const isPastDue = month === MONTH_COUNT && entries.some((entry) => entry.date >= pregnancy.dueDate);
  const weekRange = month && formatChapterWeeks(month, isPastDue);
  const body = xml`<body><section epub:type="chapter" role="doc-chapter">
<header class="opening">
${month && buildMoonOrnament(month)}
<h1>${title}</h1>
<p class="details">${weekRange ?? formatEntryDateSpan(entries)}</p>
</header>
${entries.map((entry) => buildArticle(pregnancy, entry, photosByEntry.get(entry.id) ?? []))}
</section></body>`;
  return { id: key, properties: month ? 'svg' : null, source: buildDocument(title, body) };
}

/** Returns the book's pages in reading order. */
export function buildPages(records: BookRecords): BookPage[] {
  const chapters = groupByPeriod(records.pregnancy, records.entries);
  const photosByEntry = groupPhotosByEntry(records.photos);
  return [
    buildCoverPage(getBookTitle(records.pregnancy)),
    buildTitlePage(records),
    buildContentsPage(chapters),
    ...chapters.map((chapter) => buildChapterPage(records.pregnancy, chapter, photosByEntry)),
  ];
}
