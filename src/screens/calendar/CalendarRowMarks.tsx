import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoThumbnail } from '@/src/components/diary/PhotoThumbnail';
import { Badge } from '@/src/components/text/Badge';
import { Icon } from '@/src/components/text/Icon';
import type { DayMarks } from '@/src/shared/calendar/dayMarks';
import { usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { MAX_DETAIL_SCALE } from './calendarMetrics';
import type { DayTag } from './dayTags';

const ICON_SIZE = 17;

interface CalendarRowMarksProps {
  tags: DayTag[];
  marks: DayMarks | undefined;
}

/** The first tag as a badge, then icons for the other tags and the records. */
export function CalendarRowMarks({ tags, marks = {} }: CalendarRowMarksProps): ReactElement {
  const { isLargeText } = useTheme();
  const thumbnailFileName = usePregnancyPolicy().arePhotosVisible ? marks.thumbnailFileName : null;
  const [firstTag, ...otherTags] = tags;
  const hasIcons = otherTags.length > 0 || marks.hasEntry || marks.hasWeight;
  return (
    <View style={[styles.marks, !isLargeText && styles.wrapping]}>
      {firstTag && (
        <Badge label={firstTag.label} tone={firstTag.tone} numberOfLines={1} maxScale={MAX_DETAIL_SCALE} />
      )}
      {hasIcons && (
        <View style={styles.icons}>
          {thumbnailFileName ? (
            <PhotoThumbnail fileName={thumbnailFileName} size={firstTag ? 22 : 32} />
          ) : (
            marks.hasEntry && <Icon name="book-heart-outline" size={ICON_SIZE} />
          )}
          {marks.hasWeight && <Icon name="scale-bathroom" size={ICON_SIZE} />}
          {otherTags.map(({ icon, tone }) => (
            <Icon key={icon} name={icon} size={ICON_SIZE} color={tone === 'success' ? 'success' : 'accent'} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: 6, rowGap: SPACING.xxs },
  wrapping: { flexWrap: 'wrap' },
  icons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
