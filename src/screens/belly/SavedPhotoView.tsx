import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { RowCard } from '@/src/components/cards/RowCard';
import { ActionFooter } from '@/src/components/layout/ActionFooter';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { ListRow } from '@/src/components/lists/ListRow';
import type { BellyPhoto } from '@/src/shared/belly/bellyPhotos';
import { useAnnouncement } from '@/src/shared/hooks/useAnnouncement';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { BellyPhotoPanel } from './BellyPhotoPanel';

interface SavedPhotoViewProps {
  photo: BellyPhoto;
  canCompare: boolean;
}

export function SavedPhotoView({ photo, canCompare }: SavedPhotoViewProps): ReactElement {
  const navigation = useRootNavigation();
  const title = t`Saved in your diary`;
  useAnnouncement(title);

  return (
    <>
      <ScrollContent>
        <BellyPhotoPanel title={title} photo={photo} />
        <RowCard>
          <ListRow
            icon="pencil-outline"
            title={t`Add a few words`}
            onPress={() => navigation.navigate('DiaryEditor', { entryId: photo.entryId })}
          />
          {canCompare && (
            <ListRow
              icon="compare"
              title={t`See side by side`}
              onPress={() => navigation.navigate('BellyComparison')}
            />
          )}
        </RowCard>
      </ScrollContent>
      <ActionFooter>
        <Button label={t`Done`} onPress={() => navigation.goBack()} />
      </ActionFooter>
    </>
  );
}
