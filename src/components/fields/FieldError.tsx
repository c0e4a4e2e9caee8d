import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import { useAnnouncement } from '@/src/shared/hooks/useAnnouncement';

interface FieldErrorProps {
  message: string | null | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle-outline" size={18} color="danger" />
      <AppText variant="caption" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
