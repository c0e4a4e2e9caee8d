import { t } from '@lingui/core/macro';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/src/components/buttons/IconButton';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface PhotoHeaderProps {
  title?: ReactNode;
  actions: ReactNode;
}

/** The header of a screen that is dark in both themes. It keeps the status bar light while that screen is focused. */
export function PhotoHeader({ title, actions }: PhotoHeaderProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  return (
    <View
      style={[styles.header, { backgroundColor: colors.photoBackdrop, paddingTop: insets.top + SPACING.sm }]}
    >
      {isFocused && <StatusBar style="light" />}
      <IconButton icon="arrow-left" label={t`Back`} onPress={() => navigation.goBack()} />
      <View style={styles.title}>{title}</View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1, paddingLeft: SPACING.xs },
});
