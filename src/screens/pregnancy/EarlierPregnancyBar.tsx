import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { AppText } from '@/src/components/text/AppText';
import { openPregnancy } from '@/src/shared/pregnancy/useOpenedPregnancyId';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

/** Shown above the tabs while an earlier pregnancy is open. */
export function EarlierPregnancyBar(): ReactElement | null {
  const { colors } = useTheme();
  const { isEarlier } = usePregnancy();

  if (!isEarlier) return null;
  return (
    <PressableView
      aria-label={t`An earlier pregnancy is open. Back to the current one`}
      onPress={() => openPregnancy(null)}
      style={[styles.bar, { backgroundColor: colors.surfaceTint }]}
    >
      <AppText variant="caption" maxScale={1.3}>{t`Earlier pregnancy`}</AppText>
      <AppText variant="captionLabel" color="accent" maxScale={1.3}>{t`Back to current`}</AppText>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
  },
});
