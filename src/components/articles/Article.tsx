import type { MessageDescriptor } from '@lingui/core';
import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/src/components/cards/Card';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { AppText } from '@/src/components/text/AppText';
import { Icon, type IconName } from '@/src/components/text/Icon';
import { SPACING } from '@/src/shared/theme/metrics';

export interface ArticleTopic {
  icon: IconName;
  heading: MessageDescriptor;
  body: MessageDescriptor;
}

interface ArticleIntroductionProps {
  text: string;
}

/** Focusable, so that a hardware keyboard can scroll a screen that has no control. */
export function ArticleIntroduction({ text }: ArticleIntroductionProps): ReactElement {
  return (
    <View tabIndex={0} style={styles.introduction}>
      <AppText color="textSecondary">{text}</AppText>
    </View>
  );
}

interface ArticleCardProps extends Omit<ArticleTopic, 'body'> {
  children: ReactNode;
}

export function ArticleCard({ icon, heading, children }: ArticleCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.headingRow}>
        <Icon name={icon} />
        <AppText role="heading" variant="heading" style={styles.heading}>
          {t(heading)}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

interface ArticleProps {
  introduction: string;
  topics: ArticleTopic[];
}

/** The body of a screen that only explains: an introduction, then one card a topic. */
export function Article({ introduction, topics }: ArticleProps): ReactElement {
  return (
    <ScrollContent>
      <ArticleIntroduction text={introduction} />
      {topics.map(({ icon, heading, body }) => (
        <ArticleCard key={heading.id} icon={icon} heading={heading}>
          <AppText>{t(body)}</AppText>
        </ArticleCard>
      ))}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  introduction: { padding: SPACING.xs },
  card: { gap: SPACING.sm },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  heading: { flex: 1 },
});
