import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StoredPhoto } from '@/src/components/diary/StoredPhoto';
import { RADIUS } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { Emblem } from './Emblem';

interface BirthPortraitProps {
  /** Null shows the emblem. */
  fileName: string | null;
  size: number;
}

export function BirthPortrait({ fileName, size }: BirthPortraitProps): ReactElement {
  const { colors } = useTheme();
  const themedStyle = {
    width: size,
    height: size,
    backgroundColor: colors.background,
    borderColor: colors.moonlight,
    boxShadow: `0 0 ${size / 5}px ${colors.panelGlow}`,
  };

  return (
    <View style={[styles.circle, themedStyle]}>
      {fileName === null ? (
        <Emblem size={size * 0.84} />
      ) : (
        <StoredPhoto fileName={fileName} contentFit="cover" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    borderWidth: 3,
  },
});
