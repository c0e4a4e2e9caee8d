import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { FieldError } from '@/src/components/fields/FieldError';
import { SaveError } from '@/src/components/fields/SaveError';
import { ActionFooter } from '@/src/components/layout/ActionFooter';
import { Row } from '@/src/components/layout/Row';
import type { BellyDraft } from '@/src/shared/belly/useBellyDraft';
import { MAX_PHOTOS_PER_ENTRY } from '@/src/shared/diary/diaryRecords';

interface BellyDraftFooterProps {
  draft: BellyDraft;
}

export function BellyDraftFooter({ draft }: BellyDraftFooterProps): ReactElement {
  const { newPhotos, isBusy, hasFailedPhoto, addPhoto } = draft;
  const hasPhoto = newPhotos.length > 0;
  const secondaryProps = {
    variant: 'secondary',
    isCompact: true,
    isDisabled: isBusy || newPhotos.length >= MAX_PHOTOS_PER_ENTRY,
    style: styles.secondaryButton,
  } as const;

  return (
    <ActionFooter>
      <FieldError
        message={
          hasFailedPhoto ? t`Your new photo isn’t stored yet. Leave this screen open and try again.` : null
        }
      />
      <SaveError error={draft.saveError} />
      <Row>
        {hasFailedPhoto && (
          <Button label={t`Try again`} icon="refresh" {...secondaryProps} onPress={draft.retryImport} />
        )}
        {hasPhoto && (
          <Button
            label={t`Retake`}
            icon="camera-outline"
            {...secondaryProps}
            onPress={() => addPhoto('camera')}
          />
        )}
        <Button
          label={hasPhoto ? t`Library` : t`Choose from library`}
          icon="image-multiple-outline"
          {...secondaryProps}
          onPress={() => addPhoto('library')}
        />
      </Row>
      {hasPhoto ? (
        <Button label={t`Save`} isBusy={isBusy} onPress={draft.saveEntry} />
      ) : (
        <Button
          label={t`Take photo`}
          icon="camera-outline"
          isBusy={isBusy}
          onPress={() => addPhoto('camera')}
        />
      )}
    </ActionFooter>
  );
}

const styles = StyleSheet.create({
  secondaryButton: { flexGrow: 1 },
});
