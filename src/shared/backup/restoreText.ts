import { t } from '@lingui/core/macro';
import { formatMediumDate } from '@/src/shared/dates/dateText';
import { getLocalDate } from '@/src/shared/dates/timeZone';
import { PHOTO_TYPE } from '@/src/shared/diary/diaryRecords';
import { formatList, joinSentences } from '@/src/shared/i18n/formatList';
import { joinDetails } from '@/src/shared/i18n/textFormat';
import { formatPregnancyStatus } from '@/src/shared/pregnancy/gestationLabels';
import { PREGNANCY_TYPE } from '@/src/shared/pregnancy/pregnancyRecord';
import type { ChangeKind, RecordChanges, ValueName } from '@/src/shared/records/recordChanges';
import { formatRecordCounts } from '@/src/shared/records/recordCounts';
import { RECORD_KEYS } from '@/src/shared/records/recordTypes';
import type { ArchiveContent, ArchiveType } from './archiveSchemas';

/** "Made Jun 13, 2025 · due Oct 10, 2025" */
export function describeArchive({ exportedAt, records }: ArchiveContent, timeZone: string): string {
  const exportDate = formatMediumDate(getLocalDate(new Date(exportedAt), timeZone));
  return joinDetails(
    t`Made ${exportDate}`,
    records.pregnancies.length === 1 && records.pregnancies[0]
      ? formatPregnancyStatus(records.pregnancies[0])
      : PREGNANCY_TYPE.formatCount(records.pregnancies.length),
  );
}

function formatValueName(name: ValueName): string {
  const labels: Record<ValueName, string> = {
    dueDate: t`your due date`,
    lmpDate: t`your last period`,
    endDate: t`the day on which counting stopped`,
    activeBabies: t`your choice of one baby or twins`,
    heightCm: t`your height`,
    prePregnancyWeightKg: t`your starting weight`,
    weightUnit: t`your choice of units`,
    region: t`your region`,
    referenceBandsVisible: t`whether the usual range is shown`,
    babyDrawingVisible: t`whether the drawing is shown`,
  };
  return labels[name];
}

type ChangeSentences = Partial<Record<ChangeKind, (list: string) => string>>;

/** Returns one of `sentences` for each kind of change that `changes` has. */
function describeChanges(changes: RecordChanges, sentences: ChangeSentences): string[] {
  return Object.entries(sentences).flatMap(([kind, formatSentence]) => {
    const { counts, valueNames } = changes[kind as ChangeKind];
    const list = formatList([...formatRecordCounts(counts, RECORD_KEYS), ...valueNames.map(formatValueName)]);
    return list ? formatSentence(list) : [];
  });
}

export function describeMerge(changes: RecordChanges): string {
  const sentences = describeChanges(changes, {
    added: (list) => t`Adds ${list}. That includes anything you deleted since the file was made.`,
    updated: (list) => t`Updates ${list}.`,
    deleted: (list) => t`Deletes ${list}.`,
  });
  return joinSentences(sentences) || t`Changes nothing: this phone already has all of it.`;
}

export function describeReplacement(changes: RecordChanges, type: ArchiveType): string {
  const losses = describeChanges(changes, {
    deleted: (list) => t`Deletes ${list} from this phone.`,
    updated: (list) => t`Overwrites ${list} with what the file has.`,
  });
  return joinSentences([
    ...(type === 'epub'
      ? [t`Replaces only the diary of this pregnancy: your dates and other records stay.`]
      : []),
    ...(losses.length > 0 ? losses : [t`Nothing on this phone is lost.`]),
  ]);
}

export function describeRestoreResult(changes: RecordChanges, skippedPhotoCount: number): string {
  const sentences = describeChanges(changes, {
    added: (list) => t`Added ${list}.`,
    updated: (list) => t`Updated ${list}.`,
    deleted: (list) => t`Deleted ${list}.`,
  });
  const skippedPhotos = PHOTO_TYPE.formatCount(skippedPhotoCount);
  return joinSentences([
    ...(sentences.length > 0 ? sentences : [t`Nothing changed: this phone already had all of it.`]),
    ...(skippedPhotoCount > 0 ? [t`Left out ${skippedPhotos} that couldn’t be read.`] : []),
  ]);
}

export function describeRecovery(skippedPhotoCount: number): string {
  const skippedPhotos = PHOTO_TYPE.formatCount(skippedPhotoCount);
  return skippedPhotoCount === 0
    ? t`Every record and photo in it can still be read. This merges them into this phone.`
    : t`This merges the rest into this phone, and leaves out ${skippedPhotos}.`;
}
