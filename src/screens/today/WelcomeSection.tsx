import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { Row } from '@/src/components/layout/Row';
import { BirthPanel } from '@/src/components/pregnancy/BirthPanel';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { SPACING } from '@/src/shared/theme/metrics';

interface WelcomeSectionProps {
  birthDate: IsoDate;
}

/** Replaces the countdown after a birth. */
export function WelcomeSection({ birthDate }: WelcomeSectionProps): ReactElement {
  const navigation = useRootNavigation();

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
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
