import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { NoteTile } from './NoteTile';
import { StoredPhoto } from './StoredPhoto';

interface PhotoThumbnailProps {
  /** Null shows the tile of an entry without photos. */
  fileName: string | null;
  size: number;
}

/** A decorative square. The control around it carries the accessible name. */
export function PhotoThumbnail({ fileName, size }: PhotoThumbnailProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { width: size, height: size, backgroundColor: colors.surfaceTint }]}>
      {fileName === null ? <NoteTile size={size} /> : <StoredPhoto fileName={fileName} contentFit="cover" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.thumbnail, overflow: 'hidden' },
});
