import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { AppText } from '@/src/components/text/AppText';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { LAST_CALENDAR_GEST_DAY } from '@/src/shared/pregnancy/gestation';
import { SPACING } from '@/src/shared/theme/metrics';

interface CalendarBoundaryProps {
  position: 'start' | 'end';
  height: number;
}

/** Fills the space that lets the first and the last row reach the center. */
export function CalendarBoundary({ position, height }: CalendarBoundaryProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <View style={[styles.boundary, { height }]}>
      {position === 'start' ? (
        <Button
          label={t`How weeks are counted`}
          variant="text"
          isCompact
          onPress={() => navigation.navigate('CountingGuide')}
        />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center" maxScale={1.3}>
          {t`The calendar ends at day ${LAST_CALENDAR_GEST_DAY}.`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  boundary: { justifyContent: 'center', overflow: 'hidden', paddingHorizontal: SPACING.lg },
});
