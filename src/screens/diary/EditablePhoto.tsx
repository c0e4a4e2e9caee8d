import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { StoredPhoto } from '@/src/components/diary/StoredPhoto';
import { AppText } from '@/src/components/text/AppText';
import { Icon, type IconName } from '@/src/components/text/Icon';
import type { FormPhoto } from '@/src/shared/diary/diaryForm';
import { diaryPhotoSchema, type PhotoKind } from '@/src/shared/diary/diaryRecords';
import { formatPhotoKind } from '@/src/shared/diary/photoKinds';
import { showDialog } from '@/src/shared/stores/dialogStore';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface CornerButtonProps {
  icon: IconName;
  label: string;
  corner: ViewStyle;
  onPress: () => void;
}

/** Smaller to the eye than `IconButton`, with the same touch target. */
function CornerButton({ icon, label, corner, onPress }: CornerButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PressableView aria-label={label} onPress={onPress} style={[styles.cornerButton, corner]}>
      <View style={[styles.cornerCircle, { backgroundColor: colors.surface }]}>
        <Icon name={icon} size={18} color="textPrimary" />
      </View>
    </PressableView>
  );
}

interface EditablePhotoProps {
  photo: FormPhoto;
  index: number;
  isLast: boolean;
  onKindChange: (kind: PhotoKind) => void;
  onMove: (newIndex: number) => void;
  onDelete: () => void;
}

export function EditablePhoto({
  photo,
  index,
  isLast,
  onKindChange,
  onMove,
  onDelete,
}: EditablePhotoProps): ReactElement {
  const { colors } = useTheme();
  const position = index + 1;
  const kindName = formatPhotoKind(photo.kind);
  const isUltrasound = photo.kind === 'ultrasound';

  async function chooseKind(): Promise<void> {
    const kind = await showDialog({
      title: t`Type of photo`,
      message: t`The type decides which gallery shows it.`,
      actions: diaryPhotoSchema.shape.kind.options.map((value) => ({
        value,
        label: formatPhotoKind(value),
        variant: value === photo.kind ? 'primary' : 'secondary',
      })),
    });
    if (kind) onKindChange(kind);
  }

  return (
    <>
      <View
        style={[styles.frame, { backgroundColor: isUltrasound ? colors.photoBackdrop : colors.surfaceTint }]}
      >
        <StoredPhoto fileName={photo.fileName} contentFit={isUltrasound ? 'contain' : 'cover'} />
        <CornerButton
          icon="close"
          label={t`Remove photo ${position}`}
          corner={styles.topRight}
          onPress={onDelete}
        />
        {index > 0 && (
          <CornerButton
            icon="arrow-left"
            label={t`Move photo ${position} earlier`}
            corner={styles.bottomLeft}
            onPress={() => onMove(index - 1)}
          />
        )}
        {!isLast && (
          <CornerButton
            icon="arrow-right"
            label={t`Move photo ${position} later`}
            corner={styles.bottomRight}
            onPress={() => onMove(index + 1)}
          />
        )}
      </View>
      <PressableView
        aria-label={t`Type of photo ${position}, ${kindName}`}
        onPress={() => void chooseKind()}
        style={styles.kindButton}
      >
        <View style={[styles.kindPill, { backgroundColor: colors.surfaceTint }]}>
          <AppText variant="smallLabel" color="accent" maxScale={1.4} style={styles.kindLabel}>
            {kindName}
          </AppText>
          <Icon name="chevron-down" size={18} />
        </View>
      </PressableView>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: RADIUS.thumbnail, overflow: 'hidden' },
  cornerButton: { position: 'absolute', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 7 },
  cornerCircle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  topRight: { top: 0, right: 0 },
  bottomLeft: { bottom: 0, left: 0 },
  bottomRight: { bottom: 0, right: 0 },
  kindButton: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', alignItems: 'flex-start' },
  kindPill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACING.xxs,
    paddingLeft: SPACING.md,
    paddingRight: 6,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  },
  kindLabel: { flexShrink: 1 },
});
