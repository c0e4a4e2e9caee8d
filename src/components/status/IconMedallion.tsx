import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/src/components/text/Icon';
import { RADIUS } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface IconMedallionProps {
  icon: IconName;
  tone?: 'accent' | 'success';
}

/** A large icon in two circles, for error and result states. */
export function IconMedallion({ icon, tone = 'accent' }: IconMedallionProps): ReactElement {
  const { colors } = useTheme();
  const ringColor = tone === 'success' ? colors.successTint : colors.surfaceTint;
  return (
    <View style={[styles.medallion, { backgroundColor: colors.surface, borderColor: ringColor }]}>
      <Icon name={icon} size={48} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  medallion: {
    width: 124,
    height: 124,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 14,
  },
});
