import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { AppText } from '@/src/components/text/AppText';
import { SPACING } from '@/src/shared/theme/metrics';

interface StatusViewProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty, error or result state that fills the screen's body. */
export function StatusView({ illustration, title, message, children }: StatusViewProps): ReactElement {
  return (
    <ScrollContent style={styles.content}>
      {illustration}
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.xl },
  title: { marginTop: SPACING.lg },
  message: { maxWidth: 330 },
  actions: { minWidth: 140, maxWidth: '100%', gap: SPACING.sm, marginTop: SPACING.md },
});
