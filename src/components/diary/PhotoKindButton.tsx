import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import { diaryPhotoSchema, type PhotoKind } from '@/src/shared/diary/diaryRecords';
import { formatPhotoKind } from '@/src/shared/diary/photoKinds';
import { joinLabels } from '@/src/shared/i18n/textFormat';
import { showDialog } from '@/src/shared/stores/dialogStore';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface PhotoKindButtonProps {
  /** The accessible name, which the name of `kind` follows. */
  label: string;
  kind: PhotoKind;
  /** Runs only for another type. */
  onChange: (kind: PhotoKind) => void;
}

/** A pill that shows a photo type, and opens a dialog to change it. */
export function PhotoKindButton({ label, kind, onChange }: PhotoKindButtonProps): ReactElement {
  const { colors } = useTheme();

  async function chooseKind(): Promise<void> {
    const chosenKind = await showDialog({
      title: t`Type of photo`,
      message: t`The type decides which gallery shows it.`,
      actions: diaryPhotoSchema.shape.kind.options.map((value) => ({
        value,
        label: formatPhotoKind(value),
        variant: value === kind ? 'primary' : 'secondary',
      })),
    });
    if (chosenKind && chosenKind !== kind) onChange(chosenKind);
  }

  return (
    <PressableView
      aria-label={joinLabels(label, formatPhotoKind(kind))}
      onPress={() => void chooseKind()}
      style={styles.button}
    >
      <View style={[styles.pill, { backgroundColor: colors.surfaceTint }]}>
        <AppText variant="smallLabel" color="accent" maxScale={1.4} style={styles.label}>
          {formatPhotoKind(kind)}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </View>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', alignItems: 'flex-start' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACING.xxs,
    paddingLeft: SPACING.md,
    paddingRight: 6,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
