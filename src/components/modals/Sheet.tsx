import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '@/src/components/buttons/IconButton';
import { AppText } from '@/src/components/text/AppText';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { Backdrop } from './Backdrop';

const ENTRY_OFFSET = 120;
const DISMISS_OFFSET = 80;
const SLIDE_DURATION_MS = 200;

interface SheetProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** The body of a route with `SHEET_OPTIONS`. Dragging its heading down or tapping outside goes back. */
export function Sheet({ title, subtitle, children }: SheetProps): ReactElement {
  const { colors, isNarrow } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, { duration: SLIDE_DURATION_MS })), [offset]);

  function closeSheet(): void {
    navigation.goBack();
  }

  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate((event) => offset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_OFFSET) scheduleOnRN(closeSheet);
      else offset.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
    });

  return (
    <GestureHandlerRootView style={[styles.overlay, { paddingTop: insets.top + SPACING.xl }]}>
      <Backdrop onPress={closeSheet} />
      <Animated.View
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        aria-label={title}
        onAccessibilityEscape={closeSheet}
        style={[styles.sheet, { backgroundColor: colors.surface }, slideStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View style={styles.heading}>
            <View style={[styles.grabber, { backgroundColor: colors.progressTrack }]} />
            <View style={styles.titleRow}>
              <AppText
                role="heading"
                variant={isNarrow ? 'heading' : 'title'}
                maxScale={1.4}
                style={styles.title}
              >
                {title}
              </AppText>
              <IconButton icon="close" label={t`Close`} onPress={closeSheet} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          {subtitle && <AppText color="textSecondary">{subtitle}</AppText>}
          {children}
        </ScrollView>
      </Animated.View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  heading: { gap: SPACING.sm, paddingTop: 10, paddingHorizontal: 20 },
  grabber: { alignSelf: 'center', width: 40, height: 5, borderRadius: RADIUS.round },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: 20 },
});
