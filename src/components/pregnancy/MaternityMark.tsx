/**
 * The mark that Setup and Settings show, and its notice. The official maternity mark may not be redrawn and needs
 * its owner's permission, so this module holds Tenmoon's own emblem. docs/releasing.md says how to replace both.
 */
import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Emblem } from './Emblem';

export const MATERNITY_MARK_NOTICE = msg`The emblem is Tenmoon’s own.`;

interface MaternityMarkProps {
  size: number;
}

export function MaternityMark({ size }: MaternityMarkProps): ReactElement {
  return <Emblem size={size} />;
}
