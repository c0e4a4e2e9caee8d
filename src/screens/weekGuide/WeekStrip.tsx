import { t } from '@lingui/core/macro';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { PressableView } from '@/src/components/buttons/PressableView';
import { AppText } from '@/src/components/text/AppText';
import { formatInteger } from '@/src/shared/i18n/numbers';
import { MIN_TOUCH_SIZE, RADIUS } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { WEEK_TEXTS } from '@/src/shared/weekGuide/weekTexts';

/** An odd number, so that one is in the middle. */
const VISIBLE_WEEK_COUNT = 7;

interface WeekButtonProps {
  week: number;
  width: number;
  isSelected: boolean;
  isCurrent: boolean;
  onPress: () => void;
}

function WeekButton({ week, width, isSelected, isCurrent, onPress }: WeekButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PressableView
      role="radio"
      aria-checked={isSelected}
      aria-label={isCurrent ? t`Week ${week}, this week` : t`Week ${week}`}
      onPress={onPress}
      style={[styles.button, { width }]}
    >
      <View
        style={[
          styles.circle,
          isCurrent && [styles.ring, { borderColor: colors.moonlight }],
          isSelected && { backgroundColor: colors.moonlight },
        ]}
      >
        <AppText variant="label" color={isSelected ? 'panelStart' : 'onPanel'} maxScale={1.4}>
          {formatInteger(week)}
        </AppText>
      </View>
    </PressableView>
  );
}

interface WeekStripProps {
  selectedWeek: number;
  /** It has a ring. */
  currentWeek: number;
  onSelect: (week: number) => void;
}

/** Every week in a row as wide as the window, which keeps the selected one in the middle. */
export function WeekStrip({ selectedWeek, currentWeek, onSelect }: WeekStripProps): ReactElement {
  const buttonWidth = useWindowDimensions().width / VISIBLE_WEEK_COUNT;
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const isLaidOut = useRef(false);

  function centerWeek(week: number, animated: boolean): void {
    const firstVisibleWeek = Math.max(week - (VISIBLE_WEEK_COUNT - 1) / 2, 0);
    scrollView.current?.scrollTo({ x: firstVisibleWeek * buttonWidth, animated });
  }

  const followSelection = useEffectEvent((week: number) => {
    if (isLaidOut.current) centerWeek(week, !isMotionReduced);
  });
  useEffect(() => followSelection(selectedWeek), [selectedWeek]);

  return (
    <ScrollView
      ref={scrollView}
      role="radiogroup"
      aria-label={t`Weeks`}
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={buttonWidth}
      onContentSizeChange={() => {
        isLaidOut.current = true;
        centerWeek(selectedWeek, false);
      }}
    >
      {WEEK_TEXTS.map(({ week }) => (
        <WeekButton
          key={week}
          week={week}
          width={buttonWidth}
          isSelected={week === selectedWeek}
          isCurrent={week === currentWeek}
          onPress={() => onSelect(week)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  ring: { borderWidth: 1.5 },
});
