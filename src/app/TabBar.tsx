import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { ToastHost } from '@/src/components/modals/ToastHost';
import { AppText } from '@/src/components/text/AppText';
import { Icon, type IconName } from '@/src/components/text/Icon';
import { EarlierPregnancyBar } from '@/src/screens/pregnancy/EarlierPregnancyBar';
import type { TabParams } from '@/src/shared/navigation/routeParams';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

const TABS: Record<keyof TabParams, { icon: IconName; label: MessageDescriptor }> = {
  Today: { icon: 'moon-waning-crescent', label: msg`Today` },
  Calendar: { icon: 'calendar-month-outline', label: msg`Calendar` },
  Diary: { icon: 'book-heart-outline', label: msg`Diary` },
  Weights: { icon: 'chart-line', label: msg`Weights` },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const themedStyle = { backgroundColor: colors.surface, borderColor: colors.surfaceTint };
  return (
    <>
      {isFocused && <ToastHost bottomInset={0} />}
      <EarlierPregnancyBar />
      <View role="tablist" style={[styles.bar, themedStyle, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const { icon, label } = TABS[route.name as keyof TabParams];
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <PressableView
              key={route.key}
              role="tab"
              aria-label={t(label)}
              aria-selected={isSelected}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                if (!isSelected) navigation.navigate(route.name, route.params);
              }}
              style={styles.tab}
            >
              <View style={[styles.pill, isSelected && { backgroundColor: colors.surfaceTint }]}>
                <Icon name={icon} color={color} />
              </View>
              <AppText variant="smallLabel" color={color} maxScale={1.25}>
                {t(label)}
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
