import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/src/components/buttons/Button';
import { FoundPhotosCard } from '@/src/components/diary/FoundPhotosCard';
import { SaveError } from '@/src/components/fields/SaveError';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { BrandSection } from '@/src/components/pregnancy/BrandSection';
import { AppText } from '@/src/components/text/AppText';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { useToday } from '@/src/shared/dates/useToday';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { DEFAULT_DATING_INPUT } from '@/src/shared/pregnancy/dating';
import { getGestationalAge } from '@/src/shared/pregnancy/gestation';
import { formatWeekAndMonth } from '@/src/shared/pregnancy/gestationLabels';
import { useDatingForm } from '@/src/shared/pregnancy/useDatingForm';
import { useSaveDating } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';
import { DatingSection } from './DatingSection';

const MARK_SHARE_OF_HEIGHT = 0.18;

export function SetupScreen({ navigation }: RootScreenProps<'Setup'>): ReactElement {
  const today = useToday();
  const { height } = useWindowDimensions();
  const form = useDatingForm(DEFAULT_DATING_INPUT);
  const saveDating = useSaveDating();

  function formatPreview(dueDate: IsoDate): string {
    if (getGestationalAge(dueDate, today).gestDay < 0) return t`Today is before pregnancy`;
    const weekAndMonth = formatWeekAndMonth({ dueDate, endDate: null, outcome: null }, today);
    return t`Today you are ${weekAndMonth}`;
  }

  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <ScrollContent>
        <BrandSection markSize={height * MARK_SHARE_OF_HEIGHT}>
          <AppText
            color="textSecondary"
            align="center"
            style={styles.tagline}
          >{t`Every day of your pregnancy on one calendar. No account, no ads.`}</AppText>
        </BrandSection>
        <FoundPhotosCard
          subtitle={t`They are safe here. Restore a backup, or save your due date and keep them as diary entries.`}
        />
        <DatingSection form={form} formatPreview={formatPreview} />
        <View style={styles.actions}>
          <SaveError error={saveDating.error} />
          <Button
            label={t`Save`}
            isBusy={saveDating.isPending}
            onPress={() => form.submitForm(saveDating.mutate)}
          />
          <Button
            label={t`Restore from a backup`}
            variant="text"
            onPress={() => navigation.navigate('Restore')}
          />
        </View>
      </ScrollContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  tagline: { maxWidth: 300 },
  actions: { marginTop: 'auto', gap: SPACING.xs },
});
