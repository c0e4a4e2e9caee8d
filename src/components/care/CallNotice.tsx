import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import { useAnnouncement } from '@/src/shared/hooks/useAnnouncement';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface CallNoticeProps {
  message: string;
  /** Marks advice that follows from what the user has recorded. A screen reader announces it. */
  isUrgent?: boolean;
}

/** Says when to call. */
export function CallNotice({ message, isUrgent = false }: CallNoticeProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(isUrgent ? message : null);
  return (
    <View
      role={isUrgent ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors.highlightTint }]}
    >
      {isUrgent && <Icon name="phone-alert" color="textPrimary" />}
      <AppText variant={isUrgent ? 'labelBold' : 'body'} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  message: { flex: 1 },
});
