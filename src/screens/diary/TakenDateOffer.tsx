import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { AppText } from '@/src/components/text/AppText';
import { isDateInRange, type IsoDate } from '@/src/shared/dates/calendarDate';
import { formatMonthDay, formatShortDate } from '@/src/shared/dates/dateText';
import type { DiaryFormHandle } from '@/src/shared/diary/useDiaryForm';
import { useAnnouncement } from '@/src/shared/hooks/useAnnouncement';
import { getRecordDateRange } from '@/src/shared/pregnancy/gestation';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { showToast } from '@/src/shared/stores/toastStore';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface TakenDateOfferProps {
  form: DiaryFormHandle;
  /** By photo id. */
  takenDates: Record<string, IsoDate | null>;
}

/** Offers to move the entry to the day of its first new photo whose date is in the allowed range. */
export function TakenDateOffer({ form, takenDates }: TakenDateOfferProps): ReactElement | null {
  const { colors } = useTheme();
  const range = getRecordDateRange(usePregnancy().dueDate);
  const [date, photos] = useWatch({ control: form.control, name: ['date', 'photos'] });
  const takenDate = photos
    .map(({ id }) => takenDates[id])
    .find((candidate) => candidate && isDateInRange(candidate, range));
  const longDate = takenDate && takenDate !== date ? formatShortDate(takenDate) : null;
  const message = longDate && t`A photo here was taken on ${longDate}.`;
  useAnnouncement(message);

  if (!takenDate || !message) return null;
  const shortDate = formatMonthDay(takenDate);
  return (
    <View style={[styles.offer, { backgroundColor: colors.highlightTint }]}>
      <AppText variant="captionLabel">{message}</AppText>
      <Button
        label={t`Move entry to ${shortDate}`}
        icon="calendar-arrow-left"
        isCompact
        onPress={() => {
          form.setValue('date', takenDate, { shouldValidate: true });
          showToast(t`The entry is now dated ${longDate}.`);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.thumbnail },
});
