import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { Footnote } from '@/src/components/text/Footnote';
import { hasTwins } from '@/src/shared/babies/babyRecord';
import { formatList } from '@/src/shared/i18n/formatList';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';
import { getWeekText, listCitations } from '@/src/shared/weekGuide/weekTexts';

interface WeekSourcesProps {
  week: number;
}

export function WeekSources({ week }: WeekSourcesProps): ReactElement {
  const navigation = useRootNavigation();
  const citations = listCitations(getWeekText(week, hasTwins(usePregnancy())));
  const publishers = formatList(citations.map(({ publisher }) => t(publisher)));

  return (
    <View style={styles.sources}>
      <Footnote
        text={t`Every pregnancy keeps its own pace, so read each week as “around this time”. The facts are from ${publishers}.`}
      />
      <Button label={t`Sources`} variant="text" isCompact onPress={() => navigation.navigate('Sources')} />
    </View>
  );
}

const styles = StyleSheet.create({
  sources: { alignItems: 'center', marginTop: SPACING.xs, paddingHorizontal: SPACING.sm },
});
