import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { ToastHost } from '@/src/components/modals/ToastHost';
import { AppText } from '@/src/components/text/AppText';
import { Icon, type IconName } from '@/src/components/text/Icon';
import type { TabParams } from '@/src/shared/navigation/routeParams';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Today: 'moon-waning-crescent',
  Calendar: 'calendar-month-outline',
  Diary: 'book-heart-outline',
  Weights: 'chart-line',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const themedStyle = { backgroundColor: colors.surface, borderColor: colors.surfaceTint };
  return (
    <>
      {isFocused && <ToastHost bottomInset={0} />}
      <View role="tablist" style={[styles.bar, themedStyle, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <PressableView
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                if (!isSelected) navigation.navigate(route.name, route.params);
              }}
              style={styles.tab}
            >
              <View style={[styles.pill, isSelected && { backgroundColor: colors.surfaceTint }]}>
                <Icon name={TAB_ICONS[route.name as keyof TabParams]} color={color} />
              </View>
              <AppText variant="smallLabel" color={color} maxScale={1.25}>
                {route.name}
              </AppText>
            </PressableView>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xxs, paddingVertical: SPACING.sm },
  pill: { width: 60, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
