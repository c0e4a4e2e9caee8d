import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ArticleCard, ArticleIntroduction } from '@/src/components/articles/Article';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { AppText } from '@/src/components/text/AppText';
import { SOURCE_TOPICS } from './sourceTopics';

export function SourcesScreen(): ReactElement {
  return (
    <>
      <ScreenHeader title={t`Sources`} exit="back" />
      <ScrollContent>
        <ArticleIntroduction
          text={t`This is general information, not medical advice. Unless it says otherwise, it is for one baby. It was taken from these sources or copies of them, and has had no clinical or legal review.`}
        />
        {SOURCE_TOPICS.map(({ icon, heading, citations }) => (
          <ArticleCard key={heading.id} icon={icon} heading={heading}>
            {citations.map(({ publisher, detail }) => (
              <View key={publisher.id} accessible>
                <AppText variant="label">{t(publisher)}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {t(detail)}
                </AppText>
              </View>
            ))}
          </ArticleCard>
        ))}
      </ScrollContent>
    </>
  );
}
