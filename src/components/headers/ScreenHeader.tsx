import { msg, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/src/components/buttons/IconButton';
import { AppText } from '@/src/components/text/AppText';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

const EXIT_BUTTONS = {
  back: { icon: 'arrow-left', label: msg`Back` },
  close: { icon: 'close', label: msg`Close` },
} as const;

interface ScreenHeaderProps {
  title: string;
  /** A line above the title. */
  overline?: string;
  /** The button that leaves the screen. A tab has none, and a larger title. */
  exit?: keyof typeof EXIT_BUTTONS;
  /** Replaces going back. */
  onExit?: () => void;
  actions?: ReactNode;
  /** Controls below the title. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  overline,
  exit,
  onExit,
  actions,
  children,
}: ScreenHeaderProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View
      style={[
        styles.header,
        {
          backgroundColor: colors.surface,
          boxShadow: `0 2px 8px ${colors.shadow}`,
          paddingTop: insets.top + SPACING.sm,
        },
      ]}
    >
      <View style={styles.titleRow}>
        {exit && (
          <IconButton
            icon={EXIT_BUTTONS[exit].icon}
            label={t(EXIT_BUTTONS[exit].label)}
            onPress={onExit ?? (() => navigation.goBack())}
          />
        )}
        <View style={styles.titles}>
          {overline && (
            <AppText variant="caption" color="textSecondary" maxScale={1.3}>
              {overline}
            </AppText>
          )}
          <AppText role="heading" variant={exit ? 'heading' : 'title'} maxScale={1.25}>
            {title}
          </AppText>
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: MIN_TOUCH_SIZE },
  titles: { flex: 1, paddingLeft: SPACING.xs },
});
