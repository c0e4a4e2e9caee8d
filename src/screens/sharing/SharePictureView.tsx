import { t } from '@lingui/core/macro';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { View } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { RowCard } from '@/src/components/cards/RowCard';
import { FieldError } from '@/src/components/fields/FieldError';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ActionFooter } from '@/src/components/layout/ActionFooter';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { Footnote } from '@/src/components/text/Footnote';
import { formatFailure } from '@/src/shared/errors/formatFailure';
import { useSharePicture } from '@/src/shared/sharing/useSharePicture';
import { PictureCanvas } from './PictureCanvas';
import { SetPhotoStatusesContext, type PhotoStatuses } from './PicturePhoto';

interface SharePictureViewProps {
  title: string;
  /** The receiver sees it, so it holds no personal detail. */
  fileName: string;
  picture: ReactElement;
  /** What the picture shows, for a screen reader. */
  description: string;
  /** The rows that change the picture. */
  children?: ReactNode;
}

/** A whole screen that shows `picture` and shares exactly that. */
export function SharePictureView({
  title,
  fileName,
  picture,
  description,
  children,
}: SharePictureViewProps): ReactElement {
  const canvas = useRef<View>(null);
  const shareMutation = useSharePicture(fileName);
  const [photoStatuses, setPhotoStatuses] = useState<PhotoStatuses>({});
  const isPhotoLoading = Object.values(photoStatuses).includes('loading');
  const isPhotoMissing = Object.values(photoStatuses).includes('missing');

  return (
    <>
      <ScreenHeader title={title} exit="back" />
      <ScrollContent>
        <SetPhotoStatusesContext value={setPhotoStatuses}>
          <PictureCanvas ref={canvas} accessibilityLabel={description}>
            {picture}
          </PictureCanvas>
        </SetPhotoStatusesContext>
        <Footnote text={t`No location or hidden details go with it.`} />
        {children && <RowCard>{children}</RowCard>}
      </ScrollContent>
      <ActionFooter>
        <FieldError
          message={isPhotoMissing ? t`A photo in this picture can’t be found on this phone.` : null}
        />
        <FieldError
          message={
            shareMutation.error && formatFailure(t`The picture couldn’t be shared.`, shareMutation.error)
          }
        />
        <Button
          label={t`Share picture`}
          icon="export-variant"
          isDisabled={isPhotoMissing}
          isBusy={isPhotoLoading || shareMutation.isPending}
          onPress={() => canvas.current && shareMutation.mutate(canvas.current)}
        />
      </ActionFooter>
    </>
  );
}
