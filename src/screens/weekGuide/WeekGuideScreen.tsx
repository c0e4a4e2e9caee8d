import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { playSelectionHaptic } from '@/src/components/buttons/playSelectionHaptic';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { AfterFirstFrame } from '@/src/components/layout/AfterFirstFrame';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { IconMedallion } from '@/src/components/status/IconMedallion';
import { StatusView } from '@/src/components/status/StatusView';
import { useToday } from '@/src/shared/dates/useToday';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { getGestationalAge } from '@/src/shared/pregnancy/gestation';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';
import { clampGuideWeek, isGuideWeek } from '@/src/shared/weekGuide/weekTexts';
import { SwipeArea } from './SwipeArea';
import { WeekArticle } from './WeekArticle';
import { WeekEventsCard } from './WeekEventsCard';
import { WeekFigures } from './WeekFigures';
import { WeekGuideHeader } from './WeekGuideHeader';
import { WeekPanel } from './WeekPanel';
import { WeekSources } from './WeekSources';

interface WeekPagesProps {
  /** Undefined opens the current week. */
  initialWeek: number | undefined;
}

function WeekPages({ initialWeek }: WeekPagesProps): ReactElement {
  const currentWeek = getGestationalAge(usePregnancy().dueDate, useToday()).week;
  const [week, setWeek] = useState(clampGuideWeek(initialWeek ?? currentWeek));
  const dragOffset = useSharedValue(0);

  function selectWeek(newWeek: number): void {
    if (!isGuideWeek(newWeek)) return;
    playSelectionHaptic();
    setWeek(newWeek);
  }

  const swipeProps = { dragOffset, onSwipe: (step: number) => selectWeek(week + step) };
  return (
    <GestureHandlerRootView>
      <WeekGuideHeader week={week} currentWeek={currentWeek} />
      <ScrollContent style={styles.content}>
        <WeekPanel week={week} currentWeek={currentWeek} onSelectWeek={selectWeek} swipeProps={swipeProps} />
        <SwipeArea {...swipeProps}>
          <View testID="week-page" style={styles.page}>
            <WeekFigures week={week} />
            <WeekArticle week={week} />
            <AfterFirstFrame>
              <WeekEventsCard week={week} />
              <WeekSources week={week} />
            </AfterFirstFrame>
          </View>
        </SwipeArea>
      </ScrollContent>
    </GestureHandlerRootView>
  );
}

export function WeekGuideScreen({ route }: RootScreenProps<'WeekGuide'>): ReactElement {
  const initialWeek = route.params?.week;

  if (usePregnancyPolicy().isCountdownVisible)
    return <WeekPages key={initialWeek} initialWeek={initialWeek} />;
  return (
    <>
      <ScreenHeader title={t`Week guide`} exit="back" />
      <StatusView
        illustration={<IconMedallion icon="moon-waning-crescent" />}
        title={t`Counting has stopped`}
        message={t`The week guide is shown only while Tenmoon is counting the weeks.`}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingHorizontal: 0 },
  page: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
