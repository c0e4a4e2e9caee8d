import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { yieldIfBusy } from '@/src/shared/tasks/yieldIfBusy';
import type { Book } from './Book';
import { COVER_IMAGE_PATH, STYLESHEET_PATH } from './epubNames';
import {
  buildContentsMarkup,
  buildCoverMarkup,
  buildDedicationMarkup,
  buildTitleMarkup,
} from './frontMatter';
import { serializeDocument, xml, type Markup } from './markup';
import { buildSectionMarkup, type ImageSources } from './sectionMarkup';

export const CONTENTS_PAGE_ID = 'contents';

export interface EpubPage {
  /** The manifest id. */
  id: string;
  path: string;
  /** Each page is encoded at once, so that only one is in memory as text. */
  bytes: Uint8Array;
}

function getPagePath(id: string): string {
  return `${id}.xhtml`;
}

function buildPage(id: string, title: string, content: Markup): EpubPage {
  const source = serializeDocument(xml`<!DOCTYPE html>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops" lang="${i18n.locale}" xml:lang="${i18n.locale}">
<head>
<meta charset="UTF-8"/>
<title>${title}</title>
<link rel="stylesheet" type="text/css" href="${STYLESHEET_PATH}"/>
</head>
<body>
${content}
</body>
</html>`);
  return { id, path: getPagePath(id), bytes: new TextEncoder().encode(source) };
}

/** Returns the book's pages in reading order. */
export async function buildEpubPages(book: Book, sources: ImageSources): Promise<EpubPage[]> {
  const dedication = buildDedicationMarkup(book);
  const pages = [
    buildPage('cover', t`Cover`, buildCoverMarkup(book, COVER_IMAGE_PATH)),
    buildPage('title', book.title, buildTitleMarkup(book, sources, null)),
    ...(dedication ? [buildPage('dedication', t`Dedication`, dedication)] : []),
    buildPage(CONTENTS_PAGE_ID, t`Contents`, buildContentsMarkup(book.sections, getPagePath)),
  ];
  for (const section of book.sections) {
    await yieldIfBusy();
    pages.push(buildPage(section.id, section.title, buildSectionMarkup(section, sources)));
  }
  return pages;
}
