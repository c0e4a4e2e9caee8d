import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { Row } from '@/src/components/layout/Row';
import { BirthPortrait } from '@/src/components/pregnancy/BirthPortrait';
import { Footnote } from '@/src/components/text/Footnote';
import type { FormPhoto } from '@/src/shared/diary/diaryForm';
import { MAX_PHOTOS_PER_ENTRY } from '@/src/shared/diary/diaryRecords';
import type { PhotoImport } from '@/src/shared/diary/usePhotoImport';
import { SPACING } from '@/src/shared/theme/metrics';

interface BirthPhotoFieldProps {
  photoImport: PhotoImport;
  /** The photo that the welcome will show. */
  photo: FormPhoto | undefined;
  photoCount: number;
}

export function BirthPhotoField({ photoImport, photo, photoCount }: BirthPhotoFieldProps): ReactElement {
  const { progress, failedPhotos, pickPhotos, retryFailedPhotos } = photoImport;
  const buttonProps = { variant: 'secondary', isCompact: true, isDisabled: progress !== null } as const;

  return (
    <View style={styles.field}>
      <BirthPortrait fileName={photo?.fileName ?? null} size={132} />
      {photoCount < MAX_PHOTOS_PER_ENTRY ? (
        <Row role="group" aria-label={t`Photo (optional)`} style={styles.buttons}>
          <Button
            label={t`Camera`}
            icon="camera-outline"
            onPress={() => pickPhotos('camera', 1)}
            {...buttonProps}
          />
          <Button
            label={t`Library`}
            icon="image-multiple-outline"
            onPress={() => pickPhotos('library', 1)}
            {...buttonProps}
          />
        </Row>
      ) : (
        <Footnote text={t`This is the first photo of the birth story. Edit that entry to choose another.`} />
      )}
      {failedPhotos[0] && !progress && (
        <Button label={t`Try again`} icon="refresh" isCompact onPress={() => void retryFailedPhotos()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  buttons: { justifyContent: 'center' },
});
