import { i18n } from '@lingui/core';
import { yieldIfBusy } from '@/src/shared/tasks/yieldIfBusy';
import type { Book, BookSection } from './Book';
import {
  buildContentsMarkup,
  buildCoverMarkup,
  buildDedicationMarkup,
  buildTitleMarkup,
} from './frontMatter';
import { xml, type Markup } from './markup';
import { buildSectionMarkup, type ImageSources } from './sectionMarkup';
import { buildPrintStylesheet } from './stylesheet';

export interface PrintVolume {
  sections: BookSection[];
  /** Null if the book has no other volume. */
  label: string | null;
  /** The file names of the cover, the heading font and each photo. */
  coverSource: string;
  fontSource: string;
  getPhotoSource: ImageSources['getPhotoSource'];
}

export async function buildPrintHtml(book: Book, volume: PrintVolume): Promise<string> {
  const sources: ImageSources = {
    getPhotoSource: volume.getPhotoSource,
    getIllustrationSource: ({ svg }) => `data:image/svg+xml,${encodeURIComponent(svg)}`,
  };
  const sections: Markup[] = [];
  for (const section of volume.sections) {
    sections.push(buildSectionMarkup(section, sources));
    await yieldIfBusy();
  }
  return xml`<!DOCTYPE html>
<html lang="${i18n.locale}">
<head>
<meta charset="UTF-8"/>
<title>${book.title}</title>
<style>${{ source: buildPrintStylesheet(volume.fontSource) }}</style>
</head>
<body>
${buildCoverMarkup(book, volume.coverSource)}
${buildTitleMarkup(book, sources, volume.label)}
${buildDedicationMarkup(book)}
${buildContentsMarkup(volume.sections, (sectionId) => `#${sectionId}`)}
${sections}
</body>
</html>`.source;
}
