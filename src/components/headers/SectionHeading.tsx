import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/src/components/text/AppText';
import { SPACING } from '@/src/shared/theme/metrics';

interface SectionHeadingProps {
  title: string;
}

export function SectionHeading({ title }: SectionHeadingProps): ReactElement {
  return (
    <AppText role="heading" variant="heading" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
