import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import { hasTwins } from '@/src/shared/babies/babyRecord';
import { joinLabels } from '@/src/shared/i18n/textFormat';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useSettings } from '@/src/shared/settings/useSettings';
import { SPACING } from '@/src/shared/theme/metrics';
import { getSizeText } from '@/src/shared/weekGuide/sizeText';
import { getWeekText } from '@/src/shared/weekGuide/weekTexts';

interface WeekRowProps {
  week: number;
}

/** The headline and the size of `week`. Pressing it opens the week guide. */
export function WeekRow({ week }: WeekRowProps): ReactElement {
  const navigation = useRootNavigation();
  const isTwins = hasTwins(usePregnancy());
  const size = getSizeText(week, useSettings().weightUnit);
  const caption = t`This week`;
  const headline = t(getWeekText(week, isTwins).headline);

  function formatSize(): string | null {
    if (!size) return null;
    const { length, objectName } = size;
    return isTwins
      ? t`Each about ${length}, as long as ${objectName}`
      : t`About ${length}, as long as ${objectName}`;
  }

  const sizeText = formatSize();
  return (
    <PressableView
      aria-label={joinLabels(caption, headline, sizeText)}
      onPress={() => navigation.navigate('WeekGuide')}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="smallLabel" color="accent">
          {caption}
        </AppText>
        <AppText variant="heading">{headline}</AppText>
        {sizeText && (
          <AppText variant="caption" color="textSecondary">
            {sizeText}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </PressableView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md },
  text: { flex: 1, gap: SPACING.xxs },
});
