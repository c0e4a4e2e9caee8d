import type { BookSection } from '@/src/shared/book/Book';

/** The printer's web view holds a volume's photos as one base64 string. */
const MAX_VOLUME_BYTE_COUNT = 15e6;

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

/** Starts a new volume at each chapter that would take the photos over the limit. A chapter is never split. */
export function splitIntoVolumes(
  sections: BookSection[],
  getPhotoByteCount: (section: BookSection) => number,
): BookSection[][] {
  const volumes: { sections: BookSection[]; byteCount: number }[] = [];
  for (const group of groupByChapter(sections)) {
    const byteCount = group.reduce((sum, section) => sum + getPhotoByteCount(section), 0);
    const volume = volumes.at(-1);
    if (
      volume &&
      (byteCount === 0 || volume.byteCount === 0 || volume.byteCount + byteCount <= MAX_VOLUME_BYTE_COUNT)
    ) {
      volume.sections.push(...group);
      volume.byteCount += byteCount;
    } else {
      volumes.push({ sections: group, byteCount });
    }
  }
  return volumes.map((volume) => volume.sections);
}
