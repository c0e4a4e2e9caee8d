import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { RowCard } from '@/src/components/cards/RowCard';
import { Row } from '@/src/components/layout/Row';
import { ListRow } from '@/src/components/lists/ListRow';
import { BirthPanel } from '@/src/components/pregnancy/BirthPanel';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { useDiaryEntry } from '@/src/shared/diary/useDiary';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { getBirthEntryId } from '@/src/shared/outcome/useOutcome';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';

interface WelcomeSectionProps {
  birthDate: IsoDate;
}

/** Replaces the countdown after a birth. */
export function WelcomeSection({ birthDate }: WelcomeSectionProps): ReactElement {
  const navigation = useRootNavigation();
  const entryId = getBirthEntryId(usePregnancy().id);
  const hasStory = Boolean(useDiaryEntry(entryId).data?.body);

  return (
    <>
      <BirthPanel birthDate={birthDate} />
      <Row>
        <Button
          label={t`Make the book`}
          icon="book-open-page-variant-outline"
          onPress={() => navigation.navigate('Book')}
          style={styles.button}
        />
        <Button
          label={t`Share the news`}
          icon="export-variant"
          variant="secondary"
          onPress={() => navigation.navigate('ShareBirth')}
          style={styles.button}
        />
      </Row>
      <RowCard>
        {hasStory ? (
          <ListRow
            icon="book-open-variant"
            title={t`The birth story`}
            onPress={() => navigation.navigate('DiaryEntry', { entryId })}
          />
        ) : (
          <ListRow
            icon="pencil-outline"
            title={t`Write the birth story`}
            subtitle={t`While you remember it`}
            onPress={() => navigation.navigate('DiaryEditor', { entryId, date: birthDate })}
          />
        )}
        <ListRow
          icon="baby-face-outline"
          title={t`The birth`}
          subtitle={t`Name, time, weight, length and photo`}
          onPress={() => navigation.navigate('Birth')}
        />
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
