import { t } from '@lingui/core/macro';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import { getPhotoUri } from '@/src/shared/diary/photoFiles';
import { usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { useServices } from '@/src/shared/services/useServices';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface StoredPhotoProps {
  fileName: string;
  contentFit: 'cover' | 'contain';
  /** Decodes every pixel, for zooming, and explains a missing file in words. */
  isFullSize?: boolean;
}

/** Fills its parent, which carries the accessible name. A hidden, missing or unreadable photo shows a placeholder. */
export function StoredPhoto({ fileName, contentFit, isFullSize = false }: StoredPhotoProps): ReactElement {
  const { colors } = useTheme();
  const { fileSystem } = useServices();
  const { arePhotosVisible } = usePregnancyPolicy();
  const [failedFileName, setFailedFileName] = useState<string | null>(null);

  if (!arePhotosVisible) {
    return (
      <View testID="hidden-photo" style={[styles.placeholder, { backgroundColor: colors.surfaceTint }]}>
        <Icon name="leaf" size={isFullSize ? 48 : 22} color="outline" />
      </View>
    );
  }
  if (failedFileName === fileName) {
    return (
      <View
        testID="missing-photo"
        style={[styles.placeholder, !isFullSize && { backgroundColor: colors.surfaceTint }]}
      >
        <Icon
          name="image-off-outline"
          size={isFullSize ? 48 : 26}
          color={isFullSize ? 'onPhotoBackdrop' : 'textSecondary'}
        />
        {isFullSize && (
          <AppText
            color="onPhotoBackdrop"
            align="center"
            maxScale={1.3}
            style={styles.message}
          >{t`This photo can’t be found on this phone. A backup may still have it.`}</AppText>
        )}
      </View>
    );
  }
  return (
    <Image
      testID="stored-photo"
      accessibilityLabel=""
      source={{ uri: fileSystem.getImageSourceUri(getPhotoUri(fileSystem, fileName)) }}
      contentFit={contentFit}
      // The default disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      allowDownscaling={!isFullSize}
      recyclingKey={fileName}
      onError={() => setFailedFileName(fileName)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  message: { maxWidth: 280, paddingHorizontal: SPACING.lg },
});
