import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Card } from '@/src/components/cards/Card';
import { RadioCard } from '@/src/components/fields/RadioCard';
import { SaveFooter } from '@/src/components/fields/SaveFooter';
import { FormTextField } from '@/src/components/forms/FormTextField';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { Footnote } from '@/src/components/text/Footnote';
import { createNameSchema } from '@/src/shared/babies/babyForms';
import { getBabyFields } from '@/src/shared/babies/babyRecord';
import { formatBabyLabel } from '@/src/shared/babies/babyText';
import { useAllBabies, useSaveBabies } from '@/src/shared/babies/useBabies';
import { useDiscardGuard } from '@/src/shared/hooks/useDiscardGuard';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { showDialog } from '@/src/shared/stores/dialogStore';
import { SPACING } from '@/src/shared/theme/metrics';

type ActiveBabies = NonNullable<Pregnancy['activeBabies']>;

/** Names, and one baby or twins. */
export function BabiesScreen(): ReactElement {
  const pregnancy = usePregnancy();
  const allBabies = useAllBabies();
  const saveMutation = useSaveBabies();
  const first = getBabyFields(allBabies, pregnancy.id, 1);
  const second = getBabyFields(allBabies, pregnancy.id, 2);
  const storedChoice = pregnancy.activeBabies ?? 'first';
  const [activeBabies, setActiveBabies] = useState<ActiveBabies>(storedChoice);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ first: createNameSchema(), second: createNameSchema() })),
    defaultValues: { first: first.name ?? '', second: second.name ?? '' },
  });
  const closeScreen = useDiscardGuard(useFormState({ control }).isDirty || activeBabies !== storedChoice);
  const isTwins = activeBabies === 'both';

  async function chooseOneBaby(): Promise<void> {
    if (storedChoice !== 'both') return setActiveBabies(storedChoice);
    const choice = await showDialog({
      title: t`Which baby should Tenmoon follow?`,
      message: t`Take your time. Everything you saved for both stays on this phone, and choosing twins again brings it all back.`,
      actions: [
        { label: formatBabyLabel(first, true), value: 'first', variant: 'secondary' },
        { label: formatBabyLabel(second, true), value: 'second', variant: 'secondary' },
      ],
      cancelLabel: t`Not now`,
    });
    if (choice) setActiveBabies(choice);
  }

  const submitForm = handleSubmit((names) =>
    saveMutation.mutate(
      {
        activeBabies: activeBabies === storedChoice ? pregnancy.activeBabies : activeBabies,
        babies: [
          { ...first, name: names.first },
          { ...second, name: names.second },
        ],
      },
      { onSuccess: closeScreen },
    ),
  );
  const nameProps = { control, autoCapitalize: 'words', autoCorrect: false } as const;

  return (
    <>
      <ScreenHeader title={isTwins ? t`Your babies` : t`Your baby`} exit="back" />
      <ScrollContent>
        <View role="radiogroup" aria-label={t`One baby or twins`} style={styles.choices}>
          <RadioCard
            label={t`One baby`}
            isChecked={!isTwins}
            onPress={() => isTwins && void chooseOneBaby()}
          />
          <RadioCard
            label={t`Twins`}
            description={t`Each has a line on the weight graph`}
            isChecked={isTwins}
            onPress={() => setActiveBabies('both')}
          />
        </View>
        <Card>
          {activeBabies !== 'second' && (
            <FormTextField
              name="first"
              label={isTwins ? t`Baby A’s name (optional)` : t`Name (optional)`}
              {...nameProps}
            />
          )}
          {activeBabies !== 'first' && (
            <FormTextField
              name="second"
              label={isTwins ? t`Baby B’s name (optional)` : t`Name (optional)`}
              {...nameProps}
            />
          )}
        </Card>
        <Footnote text={t`A nickname is just as good. You can change it at any time.`} />
      </ScrollContent>
      <SaveFooter
        onSave={() => void submitForm()}
        isBusy={saveMutation.isPending}
        saveError={saveMutation.error}
      />
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: SPACING.sm },
});
