/** The markup of a book's sections, which is both XHTML for the EPUB and HTML for the printer. */
import { splitIntoGroups } from './bellySequence';
import type {
  BellySequence,
  BirthPage,
  BookEntry,
  BookPhoto,
  BookSection,
  Chapter,
  Illustration,
} from './Book';
import { xml, type Markup } from './markup';

/** Returns the `src` of an image, which differs between the EPUB and the printer. */
export interface ImageSources {
  getIllustrationSource: (illustration: Illustration) => string;
  /** Null leaves the photo out. */
  getPhotoSource: (photo: BookPhoto) => string | null;
}

/** Each line is its own paragraph, so that each finds its own writing direction. */
export function buildTextLines(text: string): Markup[] {
  if (text === '') return [];
  return text.split(/\r\n|\r|\n/).map((line) => xml`<p class="line" dir="auto">${line || xml`<br/>`}</p>`);
}

export function buildIllustration(illustration: Illustration, sources: ImageSources): Markup {
  return xml`<p class="illustration"><img src="${sources.getIllustrationSource(illustration)}" alt=""/></p>`;
}

function buildPhoto(
  photo: BookPhoto,
  sources: ImageSources,
  widthFraction = photo.widthFraction,
): Markup | null {
  const source = sources.getPhotoSource(photo);
  const widthPercent = Math.floor(widthFraction * 1000) / 10;
  return source
    ? xml`<img src="${source}" alt="${photo.description}" style="width: ${widthPercent}%"/>`
    : null;
}

function buildPhotoRow(photos: BookPhoto[], sources: ImageSources): Markup {
  const images = photos.flatMap((photo) => buildPhoto(photo, sources) ?? []);
  // The space is the gap in a reader that ignores an image's margin.
  const row = images.reduce((start, image) => xml`${start}${start.source && '\u00a0'}${image}`, xml``);
  return xml`<p class="photos">${row}</p>`;
}

function buildEntry({ dateline, title, body, photoRows }: BookEntry, sources: ImageSources): Markup {
  return xml`<article class="${photoRows.length > 0 ? 'with-photos' : 'text-only'}">
<header>
<p class="dateline">${dateline}</p>
${title && xml`<h2 dir="auto">${title}</h2>`}
</header>
${buildTextLines(body)}
${photoRows.map((photos) => buildPhotoRow(photos, sources))}
</article>`;
}

function buildChapter(chapter: Chapter, sources: ImageSources): Markup {
  return xml`<section id="${chapter.id}" epub:type="chapter" role="doc-chapter">
<header class="opening chapter-opening">
${buildIllustration(chapter.illustration, sources)}
<h1>${chapter.title}</h1>
${chapter.weekRange && xml`<p class="subtitle">${chapter.weekRange}</p>`}
<p class="details">${chapter.dateSpan}</p>
</header>
${chapter.entries.map((entry) => buildEntry(entry, sources))}
</section>`;
}

/** Grids are tables, because many readers have neither flex nor grid layout. MuPDF overlaps cells that hold a block. */
function buildCell(content: Markup | null, caption: string): Markup {
  return xml`<td>${content}<br/><span class="caption">${caption}</span></td>`;
}

function buildBellySequence(
  { id, title, columnCount, photos }: BellySequence,
  sources: ImageSources,
): Markup {
  const rows = splitIntoGroups(photos, columnCount).map((rowPhotos) => {
    const cells = Array.from({ length: columnCount }, (_value, index) => rowPhotos[index]).map((photo) =>
      photo
        ? buildCell(buildPhoto(photo, sources, photo.widthFraction * columnCount), photo.caption)
        : xml`<td></td>`,
    );
    return xml`<tr>${cells}</tr>`;
  });
  return xml`<section id="${id}" class="belly">
<h1>${title}</h1>
<table role="presentation">${rows}</table>
</section>`;
}

function buildBirthPage(page: BirthPage, sources: ImageSources): Markup {
  const babies = page.babies.map(
    ({ name, figures }) => xml`<div class="baby">
${name && xml`<p class="dateline" dir="auto">${name}</p>`}
<table role="presentation"><tr>${figures.map(({ value, label }) => buildCell(xml`<span class="figure">${value}</span>`, label))}</tr></table>
</div>`,
  );
  return xml`<section id="${page.id}" class="birth">
${page.photo ? buildPhotoRow([page.photo], sources) : buildIllustration(page.illustration, sources)}
<p class="subtitle">${page.title}</p>
<h1 dir="auto">${page.names}</h1>
<p class="details">${page.dateline}</p>
${babies}
</section>`;
}

export function buildSectionMarkup(section: BookSection, sources: ImageSources): Markup {
  switch (section.type) {
    case 'chapter':
      return buildChapter(section, sources);
    case 'belly':
      return buildBellySequence(section, sources);
    case 'birth':
      return buildBirthPage(section, sources);
  }
}
