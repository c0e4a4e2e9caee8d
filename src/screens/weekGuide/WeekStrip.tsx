import { t } from '@lingui/core/macro';
import { useDeferredValue, useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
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
const ALL_WEEKS = WEEK_TEXTS.map(({ week }) => week);

function getFirstVisibleWeek(centeredWeek: number): number {
  const lastStart = ALL_WEEKS.length - VISIBLE_WEEK_COUNT;
  return Math.min(Math.max(centeredWeek - (VISIBLE_WEEK_COUNT - 1) / 2, 0), lastStart);
}

interface WeekButtonProps {
  week: number;
  width: number;
  isSelected: boolean;
  isCurrent: boolean;
  onSelect: (week: number) => void;
}

function WeekButton({ week, width, isSelected, isCurrent, onSelect }: WeekButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PressableView
      role="radio"
      aria-checked={isSelected}
      aria-label={isCurrent ? t`Week ${week}, this week` : t`Week ${week}`}
      onPress={() => onSelect(week)}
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
  const isAfterFirstFrame = useDeferredValue(true, false);
  const firstWeek = isAfterFirstFrame ? 0 : getFirstVisibleWeek(selectedWeek);
  const weeks = isAfterFirstFrame ? ALL_WEEKS : ALL_WEEKS.slice(firstWeek, firstWeek + VISIBLE_WEEK_COUNT);

  function centerWeek(week: number, animated: boolean): void {
    scrollView.current?.scrollTo({ x: getFirstVisibleWeek(week) * buttonWidth, animated });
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
      contentContainerStyle={{ width: ALL_WEEKS.length * buttonWidth, paddingLeft: firstWeek * buttonWidth }}
      onContentSizeChange={() => {
        isLaidOut.current = true;
        centerWeek(selectedWeek, false);
      }}
    >
      {weeks.map((week) => (
        <WeekButton
          key={week}
          week={week}
          width={buttonWidth}
          isSelected={week === selectedWeek}
          isCurrent={week === currentWeek}
          onSelect={onSelect}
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
