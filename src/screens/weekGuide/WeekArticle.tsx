import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/src/components/cards/Card';
import { CallNotice } from '@/src/components/care/CallNotice';
import { AppText } from '@/src/components/text/AppText';
import { hasTwins } from '@/src/shared/babies/babyRecord';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useSettings } from '@/src/shared/settings/useSettings';
import { SPACING } from '@/src/shared/theme/metrics';
import { getSizeText } from '@/src/shared/weekGuide/sizeText';
import { getWeekText } from '@/src/shared/weekGuide/weekTexts';

interface SectionProps {
  title: string;
  subtitle?: string;
  text: string;
}

function Section({ title, subtitle, text }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {subtitle && (
        <AppText variant="captionLabel" color="accent">
          {subtitle}
        </AppText>
      )}
      <AppText>{text}</AppText>
    </View>
  );
}

interface WeekArticleProps {
  week: number;
}

export function WeekArticle({ week }: WeekArticleProps): ReactElement {
  const isTwins = hasTwins(usePregnancy());
  const { headline, baby, mother, warning, twins } = getWeekText(week, isTwins);
  const objectName = getSizeText(week, useSettings().weightUnit)?.objectName;
  const comparison =
    objectName && (isTwins ? t`Each about as long as ${objectName}` : t`About as long as ${objectName}`);

  return (
    <Card style={styles.card}>
      <Section title={t(headline)} subtitle={comparison} text={t(baby.text)} />
      <Section title={t`You`} text={t(mother.text)} />
      {warning && <CallNotice message={t(warning.text)} />}
      {twins && <Section title={t`With twins`} text={t(twins.text)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  section: { gap: SPACING.xs },
});
