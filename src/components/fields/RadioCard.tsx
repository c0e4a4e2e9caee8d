import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface RadioCardProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onPress: () => void;
}

export function RadioCard({ label, description, isChecked, onPress }: RadioCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PressableView
      role="radio"
      aria-checked={isChecked}
      onPress={onPress}
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: isChecked ? colors.accent : colors.surface },
      ]}
    >
      <Icon
        name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
        color={isChecked ? 'accent' : 'textSecondary'}
      />
      <View style={styles.text}>
        <AppText variant="label">{label}</AppText>
        {description && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
  text: { flex: 1 },
});
