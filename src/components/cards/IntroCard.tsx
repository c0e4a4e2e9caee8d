import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/text/AppText';
import { SPACING } from '@/src/shared/theme/metrics';
import { Card } from './Card';

interface IntroCardProps {
  illustration?: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
}

/** The card that opens a screen and says what its action will do. */
export function IntroCard({ illustration, title, message, children }: IntroCardProps): ReactElement {
  return (
    <Card>
      {illustration && <View style={styles.illustration}>{illustration}</View>}
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', paddingTop: SPACING.sm },
  text: { gap: SPACING.xs },
});
