import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Emblem } from '@/src/components/pregnancy/Emblem';
import { RADIUS } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface SizeCircleProps {
  /** Without an image the circle holds the emblem. */
  image?: number;
  size: number;
}

export function SizeCircle({ image, size }: SizeCircleProps): ReactElement {
  const { colors } = useTheme();
  const circleStyle = {
    width: size,
    height: size,
    backgroundColor: colors.background,
    borderColor: colors.decorative,
  };
  return (
    <View aria-hidden style={[styles.circle, circleStyle]}>
      {image === undefined ? (
        <Emblem size={size * 0.82} />
      ) : (
        <Image source={image} alt="" style={styles.image} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round, borderWidth: 3 },
  image: { width: '62%', height: '62%' },
});
