import { Image } from 'expo-image';
import {
  createContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { StyleSheet } from 'react-native';
import { getPhotoUri } from '@/src/shared/diary/photoFiles';
import { useRequiredContext } from '@/src/shared/hooks/useRequiredContext';
import { useServices } from '@/src/shared/services/useServices';

type PhotoStatus = 'loading' | 'displayed' | 'missing';

/** The status of each mounted `PicturePhoto`, by its id. */
export type PhotoStatuses = Record<string, PhotoStatus | undefined>;

export const SetPhotoStatusesContext = createContext<Dispatch<SetStateAction<PhotoStatuses>> | null>(null);

interface PicturePhotoProps {
  fileName: string;
  contentFit: 'cover' | 'contain';
}

/** A stored photo that fills its parent and reports its status, since a capture omits a photo that is still loading. */
export function PicturePhoto({ fileName, contentFit }: PicturePhotoProps): ReactElement {
  const { fileSystem } = useServices();
  const setStatuses = useRequiredContext(SetPhotoStatusesContext, 'SetPhotoStatusesContext');
  const id = useId();
  const [status, setStatus] = useState<PhotoStatus>('loading');

  useEffect(() => {
    setStatuses((statuses) => ({ ...statuses, [id]: status }));
    return () => setStatuses((statuses) => ({ ...statuses, [id]: undefined }));
  }, [id, setStatuses, status]);

  return (
    <Image
      testID="stored-photo"
      accessibilityLabel=""
      source={{ uri: fileSystem.getImageSourceUri(getPhotoUri(fileSystem, fileName)) }}
      contentFit={contentFit}
      cachePolicy="memory"
      // The capture has more pixels than a small screen.
      allowDownscaling={false}
      onDisplay={() => setStatus('displayed')}
      onError={() => setStatus('missing')}
      style={StyleSheet.absoluteFill}
    />
  );
}
