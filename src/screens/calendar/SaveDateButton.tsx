import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { useSavedDates } from '@/src/shared/keyDates/useSavedDates';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/shared/theme/metrics';

interface SaveDateButtonProps {
  date: IsoDate;
}

/** Starts a saved date on `date`, or opens the one that it already has. */
export function SaveDateButton({ date }: SaveDateButtonProps): ReactElement {
  const navigation = useRootNavigation();
  const savedDate = useSavedDates().data?.find((row) => row.date === date);
  return (
    <PressableView
      onPress={() => navigation.navigate('SavedDateEditor', { savedDateId: savedDate?.id, date })}
      style={styles.button}
    >
      <Icon name={savedDate ? 'bookmark-check' : 'bookmark-plus-outline'} size={20} />
      <AppText variant="captionLabel" color="accent" maxScale={1.15}>
        {savedDate ? t`Saved` : t`Save this date`}
      </AppText>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: MIN_TOUCH_SIZE },
});
