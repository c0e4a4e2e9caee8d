import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MorePhotosOverlay } from '@/src/components/diary/MorePhotosOverlay';
import { useServices } from '@/src/shared/services/useServices';
import { RADIUS } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface PickedThumbnailProps {
  uri: string;
  /** The number of further photos that it stands for. */
  hiddenCount?: number;
  /** Defaults to the parent's width. */
  size?: number;
}

/** A decorative square of a picked original. It shows after a loss too, since the user has just chosen it. */
export function PickedThumbnail({ uri, hiddenCount = 0, size }: PickedThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const { fileSystem } = useServices();
  return (
    <View style={[styles.frame, { width: size, backgroundColor: colors.surfaceTint }]}>
      <Image
        accessibilityLabel=""
        source={{ uri: fileSystem.getImageSourceUri(uri) }}
        contentFit="cover"
        // A cache would keep the original, with its location, and grow with the number of photos.
        cachePolicy="none"
        // Without it, iOS decodes every pixel before scaling down.
        enforceEarlyResizing
        style={StyleSheet.absoluteFill}
      />
      <MorePhotosOverlay hiddenCount={hiddenCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: RADIUS.thumbnail, overflow: 'hidden' },
});
