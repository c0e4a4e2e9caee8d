import { plural, t } from '@lingui/core/macro';
import { useId, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { Card } from '@/src/components/cards/Card';
import { FieldError } from '@/src/components/fields/FieldError';
import { Row } from '@/src/components/layout/Row';
import { RevealCard } from '@/src/components/pregnancy/RevealCard';
import { AppText } from '@/src/components/text/AppText';
import { insertPhoto, type FormPhoto } from '@/src/shared/diary/diaryForm';
import { MAX_PHOTOS_PER_ENTRY, type PhotoKind } from '@/src/shared/diary/diaryRecords';
import { offerKindForRest } from '@/src/shared/diary/photoKinds';
import type { DiaryFormHandle } from '@/src/shared/diary/useDiaryForm';
import type { PhotoImport } from '@/src/shared/diary/usePhotoImport';
import { formatFailure } from '@/src/shared/errors/formatFailure';
import type { PhotoSource } from '@/src/shared/services/photoServices';
import { offerUndo } from '@/src/shared/stores/undoRun';
import { SPACING } from '@/src/shared/theme/metrics';
import { EditablePhoto } from './EditablePhoto';
import { ImportProgressTile } from './ImportProgressTile';
import { TakenDateOffer } from './TakenDateOffer';

interface DiaryPhotosFieldProps {
  form: DiaryFormHandle;
  photoImport: PhotoImport;
}

export function DiaryPhotosField({ form, photoImport }: DiaryPhotosFieldProps): ReactElement {
  const { progress, failedPhotos, takenDates, pickPhotos, retryFailedPhotos } = photoImport;
  const {
    field: { value: photos, onChange },
  } = useController({ control: form.control, name: 'photos', rules: { deps: 'body' } });
  const undoRunKey = useId();
  const photoCount = photos.length;
  const freeCount = MAX_PHOTOS_PER_ENTRY - photoCount;

  // A dialog or a toast can stay open while photos are added, so each change starts from the form's current value.
  function movePhoto(photo: FormPhoto, index: number): void {
    onChange(insertPhoto(form.getValues('photos'), photo, index));
  }

  function assignKind(targets: FormPhoto[], kind: PhotoKind): void {
    onChange(
      form
        .getValues('photos')
        .map((photo) => (targets.some(({ id }) => id === photo.id) ? { ...photo, kind } : photo)),
    );
  }

  /** Offers `kind` for the photos that share the previous type of `photo`. */
  function changeKind(photo: FormPhoto, kind: PhotoKind): void {
    assignKind([photo], kind);
    const otherPhotos = form.getValues('photos').filter((candidate) => candidate.kind === photo.kind);
    offerKindForRest(kind, otherPhotos.length, () => assignKind(otherPhotos, kind));
  }

  function deletePhoto(photo: FormPhoto, index: number): void {
    onChange(form.getValues('photos').filter(({ id }) => id !== photo.id));
    offerUndo({
      runKey: undoRunKey,
      undoDeletion: () => movePhoto(photo, index),
      formatMessage: (count) => plural(count, { one: 'Photo removed', other: '# photos removed' }),
    });
  }

  function openPicker(source: PhotoSource): void {
    Keyboard.dismiss();
    pickPhotos(source, freeCount);
  }

  const pickerButtonProps = {
    variant: 'secondary',
    isCompact: true,
    isDisabled: progress !== null || freeCount <= 0,
    style: styles.pickerButton,
  } as const;
  return (
    <Card testID="photos-field">
      <Row style={styles.titleRow}>
        <AppText role="heading" variant="label">{t`Photos`}</AppText>
        <AppText variant="caption" color={freeCount < 0 ? 'danger' : 'textSecondary'}>
          {t`${photoCount} of ${MAX_PHOTOS_PER_ENTRY}`}
        </AppText>
      </Row>
      <Row>
        <Button
          label={t`Camera`}
          icon="camera-outline"
          onPress={() => openPicker('camera')}
          {...pickerButtonProps}
        />
        <Button
          label={t`Library`}
          icon="image-multiple-outline"
          onPress={() => openPicker('library')}
          {...pickerButtonProps}
        />
      </Row>
      <TakenDateOffer form={form} takenDates={takenDates} />
      {failedPhotos[0] && !progress && (
        <>
          <FieldError
            message={formatFailure(t`A new photo isn’t in this entry yet.`, failedPhotos[0].error)}
          />
          <Button label={t`Try again`} icon="refresh" isCompact onPress={() => void retryFailedPhotos()} />
        </>
      )}
      {photos.length > 0 && <RevealCard />}
      {(photos.length > 0 || progress !== null) && (
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <View key={photo.id} style={styles.cell}>
              <EditablePhoto
                photo={photo}
                index={index}
                isLast={index === photos.length - 1}
                onKindChange={(kind) => changeKind(photo, kind)}
                onMove={(newIndex) => movePhoto(photo, newIndex)}
                onDelete={() => deletePhoto(photo, index)}
              />
            </View>
          ))}
          {progress && (
            <View style={styles.cell}>
              <ImportProgressTile progress={progress} />
            </View>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs, marginBottom: -SPACING.sm },
  cell: { width: '50%', paddingHorizontal: SPACING.xs },
  pickerButton: { flexGrow: 1 },
});
