import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AfterFirstFrame } from '@/src/components/layout/AfterFirstFrame';
import { Icon } from '@/src/components/text/Icon';
import { RADIUS } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { StoredPhoto } from './StoredPhoto';

interface PhotoThumbnailProps {
  /** Null shows a quotation mark, for an entry without photos. */
  fileName: string | null;
  size: number;
}

/** A decorative square. The control around it carries the accessible name. */
export function PhotoThumbnail({ fileName, size }: PhotoThumbnailProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { width: size, height: size, backgroundColor: colors.surfaceTint }]}>
      {fileName === null ? (
        <Icon name="format-quote-open" size={size * 0.6} />
      ) : (
        <AfterFirstFrame>
          <StoredPhoto fileName={fileName} contentFit="cover" />
        </AfterFirstFrame>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
    overflow: 'hidden',
  },
});
