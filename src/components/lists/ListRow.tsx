import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { AppText } from '@/src/components/text/AppText';
import { Icon, type IconName } from '@/src/components/text/Icon';
import { joinLabels } from '@/src/shared/i18n/textFormat';
import { SPACING } from '@/src/shared/theme/metrics';
import type { ColorName } from '@/src/shared/theme/palette';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A short text before the chevron, such as the value of a setting. */
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  titleColor?: ColorName;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Defaults to the row's texts. */
  accessibilityLabel?: string;
  /** Without it the row is plain text. */
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconColor,
  titleColor,
  leading,
  trailing,
  accessibilityLabel,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={iconColor} />)}
      <View style={styles.text}>
        <AppText variant="label" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value && (
        <AppText variant="caption" color="textSecondary" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing ?? (onPress && <Icon name="chevron-right" size={20} color="textSecondary" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableView
      aria-label={accessibilityLabel ?? joinLabels(title, subtitle, value)}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </PressableView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 60, paddingVertical: 10 },
  text: { flex: 1 },
  value: { maxWidth: '40%' },
});
