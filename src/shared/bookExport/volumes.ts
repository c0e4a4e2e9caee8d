import type { BookSection } from '@/src/shared/book/Book';

/** The printer's web view holds a volume's photos as one base64 string. */
const MAX_VOLUME_BYTE_COUNT = 15e6;

type ByteCounter = (section: BookSection) => number;

/** Returns each chapter with the sections that follow it, such as the birth page. */
function groupByChapter(sections: BookSection[]): BookSection[][] {
  const groups: BookSection[][] = [];
  for (const section of sections) {
    const lastGroup = groups.at(-1);
    if (lastGroup && section.type !== 'chapter') lastGroup.push(section);
    else groups.push([section]);
  }
  return groups;
}

/** Starts a new batch at each item that would take the photos over the limit. An item without photos starts none. */
function splitAtLimit<Item>(items: Item[], getByteCount: (item: Item) => number): Item[][] {
  const batches: { items: Item[]; byteCount: number }[] = [];
  for (const item of items) {
    const byteCount = getByteCount(item);
    const batch = batches.at(-1);
    if (
      batch &&
      (byteCount === 0 || batch.byteCount === 0 || batch.byteCount + byteCount <= MAX_VOLUME_BYTE_COUNT)
    ) {
      batch.items.push(item);
      batch.byteCount += byteCount;
    } else {
      batches.push({ items: [item], byteCount });
    }
  }
  return batches.map((batch) => batch.items);
}

/** Returns `section`, or its parts if it is a chapter that alone is over the limit. Each part repeats the opening. */
function splitLargeChapter(section: BookSection, getPhotoByteCount: ByteCounter): BookSection[] {
  if (section.type !== 'chapter' || getPhotoByteCount(section) <= MAX_VOLUME_BYTE_COUNT) return [section];
  const entryBatches = splitAtLimit(section.entries, (entry) =>
    getPhotoByteCount({ ...section, entries: [entry] }),
  );
  return entryBatches.map((entries) => ({ ...section, entries }));
}

/** Splits between chapters, and inside one only if no volume could hold it. */
export function splitIntoVolumes(sections: BookSection[], getPhotoByteCount: ByteCounter): BookSection[][] {
  const groups = groupByChapter(sections.flatMap((section) => splitLargeChapter(section, getPhotoByteCount)));
  const volumes = splitAtLimit(groups, (group) =>
    group.reduce((sum, section) => sum + getPhotoByteCount(section), 0),
  );
  return volumes.map((volumeGroups) => volumeGroups.flat());
}
