import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/src/components/layout/Row';
import { AppText } from '@/src/components/text/AppText';
import { SPACING } from '@/src/shared/theme/metrics';

interface CaptionedHeadingProps {
  title: string;
  caption: string;
}

/** A section's heading, with a quiet caption at the other end of its line. */
export function CaptionedHeading({ title, caption }: CaptionedHeadingProps): ReactElement {
  return (
    <Row style={styles.row}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', paddingHorizontal: SPACING.xs },
});
