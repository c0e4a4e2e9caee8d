import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/src/components/layout/Row';
import { AppText } from '@/src/components/text/AppText';
import { SPACING } from '@/src/shared/theme/metrics';

interface CaptionedHeadingProps {
  title: string;
  caption: string;
  /** A compact button after the caption. */
  action?: ReactNode;
}

/** A section's heading, with a quiet caption at the other end of its line. */
export function CaptionedHeading({ title, caption, action }: CaptionedHeadingProps): ReactElement {
  return (
    <Row style={styles.row}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.xs },
  title: { flexGrow: 1 },
});
