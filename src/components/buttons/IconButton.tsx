import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/src/components/text/Icon';
import { MIN_TOUCH_SIZE, RADIUS } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { PressableView } from './PressableView';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  onPressIn?: () => void;
  onPressOut?: () => void;
  isDisabled?: boolean;
  /** For a button on the night panel. */
  isOnPanel?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled,
  isOnPanel = false,
  ...pressProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PressableView
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: isOnPanel ? colors.panelTrack : colors.background }]}
      {...pressProps}
    >
      <Icon name={icon} color={isOnPanel ? 'onPanel' : 'textPrimary'} />
    </PressableView>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
