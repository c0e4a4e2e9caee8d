import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { PhotoKindButton } from '@/src/components/diary/PhotoKindButton';
import { StoredPhoto } from '@/src/components/diary/StoredPhoto';
import { Icon, type IconName } from '@/src/components/text/Icon';
import type { FormPhoto } from '@/src/shared/diary/diaryForm';
import type { PhotoKind } from '@/src/shared/diary/diaryRecords';
import { MIN_TOUCH_SIZE, RADIUS } from '@/src/shared/theme/metrics';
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
  const isUltrasound = photo.kind === 'ultrasound';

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
      <PhotoKindButton label={t`Type of photo ${position}`} kind={photo.kind} onChange={onKindChange} />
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
});
