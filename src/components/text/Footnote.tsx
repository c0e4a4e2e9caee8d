import type { ReactElement } from 'react';
import { AppText } from './AppText';

interface FootnoteProps {
  text: string;
}

/** A centered line that explains the control or picture above it. */
export function Footnote({ text }: FootnoteProps): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {text}
    </AppText>
  );
}
