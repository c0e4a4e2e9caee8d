/** The content model from which the EPUB, the PDF and the preview are drawn. Its text is already translated. */
import type { BirthFigure } from '@/src/shared/babies/birthText';
import type { DiaryPhoto } from '@/src/shared/diary/diaryRecords';
import type { Settings } from '@/src/shared/settings/settings';

export interface BookPreferences extends Pick<Settings, 'weightUnit' | 'babyDrawingVisible'> {
  uses24HourClock: boolean;
}

/** The files that a book embeds apart from its photos. */
export interface BookAssets {
  /** A JPEG. */
  coverBytes: Uint8Array;
  /** The headings' TrueType font. */
  fontBytes: Uint8Array;
}

export interface Illustration {
  /** Unique for each `svg` of a book, and usable in a file name. */
  name: string;
  svg: string;
}

export interface BookPhoto extends Pick<DiaryPhoto, 'fileName' | 'width' | 'height'> {
  description: string;
  /** The photo's share of the text width. */
  widthFraction: number;
}

export interface BookEntry {
  id: string;
  dateline: string;
  title: string;
  body: string;
  photoRows: BookPhoto[][];
}

interface SectionHeader {
  /** Unique, and usable in a file name or an XML id. */
  id: string;
  title: string;
}

export interface Chapter extends SectionHeader {
  type: 'chapter';
  illustration: Illustration;
  weekRange: string | null;
  dateSpan: string;
  entries: BookEntry[];
}

export interface BellySequence extends SectionHeader {
  type: 'belly';
  columnCount: number;
  photos: (BookPhoto & { caption: string })[];
}

export interface BirthPage extends SectionHeader {
  type: 'birth';
  /** Null shows `illustration`. */
  photo: BookPhoto | null;
  illustration: Illustration;
  names: string;
  dateline: string;
  /** `name` is set for twins only. */
  babies: { name: string | null; figures: BirthFigure[] }[];
}

export type BookSection = Chapter | BellySequence | BirthPage;

/** What the cover, the title page and the dedication show. */
export interface BookFront {
  title: string;
  /** After a loss: no baby, no count of months and muted colors. */
  isQuiet: boolean;
  monthSpan: string;
  outcomeLine: string | null;
  dedication: string;
  emblem: Illustration;
}

export interface Book extends BookFront {
  sections: BookSection[];
}

export function listSectionPhotos(section: BookSection): BookPhoto[] {
  switch (section.type) {
    case 'chapter':
      return section.entries.flatMap(({ photoRows }) => photoRows.flat());
    case 'belly':
      return section.photos;
    case 'birth':
      return section.photo ? [section.photo] : [];
  }
}
