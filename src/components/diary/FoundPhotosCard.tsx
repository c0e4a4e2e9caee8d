import type { ReactElement } from 'react';
import { RowCard } from '@/src/components/cards/RowCard';
import { ListRow } from '@/src/components/lists/ListRow';
import { formatFoundPhotoCount } from '@/src/shared/diary/photoImportText';
import { useFoundPhotoNames } from '@/src/shared/diary/useFoundPhotos';

interface FoundPhotosCardProps {
  subtitle: string;
  onPress?: () => void;
}

/** Renders nothing unless there are found photos. It shows none of them, since they may be from a loss. */
export function FoundPhotosCard({ subtitle, onPress }: FoundPhotosCardProps): ReactElement | null {
  const photoCount = useFoundPhotoNames().data?.length ?? 0;

  if (photoCount === 0) return null;
  return (
    <RowCard>
      <ListRow
        icon="image-multiple-outline"
        title={formatFoundPhotoCount(photoCount)}
        subtitle={subtitle}
        onPress={onPress}
      />
    </RowCard>
  );
}
