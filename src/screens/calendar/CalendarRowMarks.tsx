import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoThumbnail } from '@/src/components/diary/PhotoThumbnail';
import { AppText } from '@/src/components/text/AppText';
import { Badge } from '@/src/components/text/Badge';
import { Icon } from '@/src/components/text/Icon';
import type { DayMarks } from '@/src/shared/calendar/dayMarks';
import { formatInteger } from '@/src/shared/i18n/numbers';
import { usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { MAX_DETAIL_SCALE } from './calendarMetrics';
import type { DayTag } from './dayTags';

const ICON_SIZE = 17;

/** With more icons than this on its line, the second tag becomes an icon too. */
const MAX_ICONS_BESIDE_BADGE = 2;

interface CalendarRowMarksProps {
  tags: DayTag[];
  marks: DayMarks;
}

function renderBadge({ label, tone }: DayTag): ReactElement {
  return <Badge label={label} tone={tone} numberOfLines={1} maxScale={MAX_DETAIL_SCALE} />;
}

/** Returns one icon for each kind of tag, followed by a count if there are several. */
function renderTagIcons(tags: DayTag[]): ReactElement[] {
  return [...new Set(tags.map(({ icon }) => icon))].map((icon) => {
    const iconTags = tags.filter((tag) => tag.icon === icon);
    const color = iconTags[0]?.tone === 'success' ? 'success' : 'accent';
    return (
      <View key={icon} style={styles.countedIcon}>
        <Icon name={icon} size={ICON_SIZE} color={color} />
        {iconTags.length > 1 && (
          <AppText variant="smallLabel" color={color} maxScale={1}>
            {formatInteger(iconTags.length)}
          </AppText>
        )}
      </View>
    );
  });
}

/** The first one or two tags as badges, then icons for the other tags and the records. */
export function CalendarRowMarks({ tags, marks }: CalendarRowMarksProps): ReactElement {
  const { isLargeText, isNarrow } = useTheme();
  const { arePhotosVisible } = usePregnancyPolicy();
  const { hasEntry, hasWeight, hasBloodPressure, thumbnailFileName } = marks;
  const recordIconCount = [hasEntry, hasWeight, hasBloodPressure].filter(Boolean).length;
  const hasSecondBadge =
    !isLargeText && recordIconCount + tags.length - 2 <= (isNarrow ? 0 : MAX_ICONS_BESIDE_BADGE);
  const [firstTag, secondTag] = tags;
  return (
    <View style={[styles.marks, !isLargeText && styles.wrapping]}>
      {firstTag && renderBadge(firstTag)}
      {(secondTag || recordIconCount > 0) && (
        <View style={styles.details}>
          {secondTag && hasSecondBadge && renderBadge(secondTag)}
          {renderTagIcons(tags.slice(hasSecondBadge ? 2 : 1))}
          {arePhotosVisible && thumbnailFileName ? (
            <PhotoThumbnail fileName={thumbnailFileName} size={firstTag ? 22 : 32} />
          ) : (
            hasEntry && <Icon name="book-heart-outline" size={ICON_SIZE} />
          )}
          {hasWeight && <Icon name="scale-bathroom" size={ICON_SIZE} />}
          {hasBloodPressure && <Icon name="heart-pulse" size={ICON_SIZE} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: 6, rowGap: SPACING.xxs },
  wrapping: { flexWrap: 'wrap' },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  countedIcon: { flexDirection: 'row', alignItems: 'center' },
});
