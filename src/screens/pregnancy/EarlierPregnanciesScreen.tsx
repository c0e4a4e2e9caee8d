import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { IconButton } from '@/src/components/buttons/IconButton';
import { Card } from '@/src/components/cards/Card';
import { FieldError } from '@/src/components/fields/FieldError';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { ListRow } from '@/src/components/lists/ListRow';
import { IconMedallion } from '@/src/components/status/IconMedallion';
import { StatusView } from '@/src/components/status/StatusView';
import { Footnote } from '@/src/components/text/Footnote';
import { listActiveBabies, type Baby } from '@/src/shared/babies/babyRecord';
import { formatBabyNames } from '@/src/shared/babies/babyText';
import { useAllBabies } from '@/src/shared/babies/useBabies';
import { formatMediumDate } from '@/src/shared/dates/dateText';
import { formatFailure } from '@/src/shared/errors/formatFailure';
import { capitalizeText } from '@/src/shared/i18n/textFormat';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { getDateOfGestDay } from '@/src/shared/pregnancy/gestation';
import { formatPregnancyStatus } from '@/src/shared/pregnancy/gestationLabels';
import { getPregnancyPolicy } from '@/src/shared/pregnancy/pregnancyPolicy';
import { findCurrentPregnancy, type Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import { openPregnancy } from '@/src/shared/pregnancy/useOpenedPregnancyId';
import { usePregnancies, usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useDeletePregnancy } from '@/src/shared/records/useDeletePregnancy';
import { showDialog } from '@/src/shared/stores/dialogStore';
import { SPACING } from '@/src/shared/theme/metrics';

/** A loss has only its dates. */
function describePregnancy(pregnancy: Pregnancy, babies: Baby[]): { title: string; subtitle?: string } {
  const firstDate = formatMediumDate(getDateOfGestDay(pregnancy.dueDate, 0));
  const lastDate = formatMediumDate(pregnancy.endDate ?? pregnancy.dueDate);
  if (!getPregnancyPolicy(pregnancy).isBabyVisible) return { title: t`${firstDate} – ${lastDate}` };
  const status = capitalizeText(formatPregnancyStatus(pregnancy));
  const names = formatBabyNames(listActiveBabies(babies, pregnancy));
  return names ? { title: names, subtitle: status } : { title: status };
}

export function EarlierPregnanciesScreen({
  navigation,
}: RootScreenProps<'EarlierPregnancies'>): ReactElement {
  const pregnancies = usePregnancies().data ?? [];
  const current = findCurrentPregnancy(pregnancies);
  const earlierPregnancies = pregnancies.filter((pregnancy) => pregnancy !== current).reverse();
  const openId = usePregnancy().id;
  const babies = useAllBabies();
  const deleteMutation = useDeletePregnancy();

  async function confirmDeletion(pregnancyId: string, title: string): Promise<void> {
    const choice = await showDialog({
      title: t`Delete this pregnancy?`,
      message: t`“${title}” will be deleted from this phone with its diary, its photos and all its other records. This can’t be undone.`,
      actions: [
        { label: t`Save a backup first`, value: 'backup', variant: 'secondary' },
        { label: t`Delete`, value: 'delete', variant: 'danger' },
      ],
    });
    if (choice === 'backup') navigation.navigate('FullBackup');
    if (choice === 'delete') deleteMutation.mutate(pregnancyId);
  }

  return (
    <>
      <ScreenHeader title={t`Earlier pregnancies`} exit="back" />
      {earlierPregnancies.length === 0 ? (
        <StatusView
          illustration={<IconMedallion icon="bookshelf" />}
          title={t`No earlier pregnancies`}
          message={t`When you start a new pregnancy, the one before it is kept here.`}
        />
      ) : (
        <ScrollContent>
          {earlierPregnancies.map((pregnancy) => {
            const { id } = pregnancy;
            const { title, subtitle } = describePregnancy(pregnancy, babies);
            return (
              <Card key={id} style={styles.card}>
                <View style={styles.row}>
                  <ListRow
                    icon="book-outline"
                    title={title}
                    subtitle={subtitle}
                    onPress={() => (id === openId ? navigation.popToTop() : openPregnancy(id))}
                  />
                </View>
                <IconButton
                  icon="trash-can-outline"
                  label={t`Delete ${title}`}
                  onPress={() => void confirmDeletion(id, title)}
                />
              </Card>
            );
          })}
          <FieldError
            message={
              deleteMutation.error && formatFailure(t`This couldn’t be deleted.`, deleteMutation.error)
            }
          />
          <Footnote
            text={t`Open one to read it, edit it or make its book. Tenmoon always starts with your current pregnancy.`}
          />
          {current && (
            <Button
              label={t`Delete the current pregnancy`}
              variant="dangerText"
              onPress={() => void confirmDeletion(current.id, describePregnancy(current, babies).title)}
              style={styles.lastButton}
            />
          )}
        </ScrollContent>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs },
  lastButton: { marginTop: 'auto' },
  row: { flex: 1 },
});
