import { t } from '@lingui/core/macro';
import type { Book, BookSection } from './Book';
import { xml, type Markup } from './markup';
import { buildIllustration, buildTextLines, type ImageSources } from './sectionMarkup';

export function buildCoverMarkup({ title }: Book, source: string): Markup {
  return xml`<section class="cover" epub:type="cover"><img src="${source}" alt="${title}"/></section>`;
}

export function buildTitleMarkup(book: Book, sources: ImageSources, volumeLabel: string | null): Markup {
  return xml`<section class="opening title-page" epub:type="titlepage">
${buildIllustration(book.emblem, sources)}
<h1 dir="auto">${book.title}</h1>
<p class="subtitle">${book.monthSpan}</p>
${book.outcomeLine && xml`<p class="details">${book.outcomeLine}</p>`}
${volumeLabel && xml`<p class="dateline volume">${volumeLabel}</p>`}
</section>`;
}

export function buildDedicationMarkup({ dedication }: Book): Markup | null {
  if (dedication === '') return null;
  return xml`<section class="dedication" epub:type="dedication" role="doc-dedication">
${buildTextLines(dedication)}
</section>`;
}

export function buildContentsMarkup(sections: BookSection[], getHref: (sectionId: string) => string): Markup {
  const items = sections.map((section) => {
    const details =
      section.type === 'chapter'
        ? xml`<span class="separator"> · </span><span class="details">${section.dateSpan}</span>`
        : null;
    return xml`<li><a href="${getHref(section.id)}">${section.title}${details}</a></li>`;
  });
  return xml`<nav epub:type="toc" role="doc-toc">
<h1>${t`Contents`}</h1>
<ol>
${items}
</ol>
</nav>`;
}
