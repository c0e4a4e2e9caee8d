import { t } from '@lingui/core/macro';
import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { AppText } from '@/src/components/text/AppText';
import { Icon, type IconName } from '@/src/components/text/Icon';
import { useBellyPhotosQuery } from '@/src/shared/belly/useBellyPhotos';
import { usePrefetch } from '@/src/shared/database/useStorage';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { ACTIONS } from './actions';
import type { ActionId } from './todayPlan';

/** The window width at which the longest word just fits a quarter of the row, in the `small` variant. */
const MIN_ROW_WIDTH = 320;

interface QuickActionButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  onPressIn?: () => void;
}

function QuickActionButton({ icon, label, ...pressProps }: QuickActionButtonProps): ReactElement {
  const { colors, isLargeText, isNarrow } = useTheme();
  const { width } = useWindowDimensions();
  const labelProps =
    isNarrow && !isLargeText
      ? ({ variant: 'small', maxScale: width / MIN_ROW_WIDTH } as const)
      : ({ variant: 'smallLabel', maxScale: 1.7 } as const);
  return (
    <PressableView
      aria-label={label}
      {...pressProps}
      style={[styles.button, isLargeText && styles.wideButton]}
    >
      <View
        style={[styles.circle, { backgroundColor: colors.surface, boxShadow: `0 2px 8px ${colors.shadow}` }]}
      >
        <Icon name={icon} />
      </View>
      <AppText align="center" {...labelProps}>
        {label}
      </AppText>
    </PressableView>
  );
}

interface QuickActionsProps {
  actionIds: ActionId[];
}

/** The actions, then More: in one row, or in two when text is large. */
export function QuickActions({ actionIds }: QuickActionsProps): ReactElement {
  const navigation = useRootNavigation();
  const prefetchQuery = usePrefetch();
  const bellyPhotosQuery = useBellyPhotosQuery();
  return (
    <View style={styles.row}>
      {actionIds.map((actionId) => {
        const { icon, label, destination } = ACTIONS[actionId];
        return (
          <QuickActionButton
            key={actionId}
            icon={icon}
            label={t(label)}
            onPressIn={() => actionId === 'bellyPhoto' && prefetchQuery(bellyPhotosQuery)}
            onPress={() => navigation.dispatch(CommonActions.navigate(destination.name, destination.params))}
          />
        );
      })}
      <QuickActionButton
        icon="dots-horizontal"
        label={t`More`}
        onPress={() => navigation.navigate('MoreActions')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, marginHorizontal: -SPACING.sm },
  button: { width: '25%', alignItems: 'center', gap: 6 },
  wideButton: { width: '50%' },
  circle: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
