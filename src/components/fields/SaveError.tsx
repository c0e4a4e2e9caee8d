import type { ReactElement } from 'react';
import { FieldError } from './FieldError';

interface SaveErrorProps {
  isVisible: boolean;
}

export function SaveError({ isVisible }: SaveErrorProps): ReactElement {
  const message = 'This couldn’t be saved. Check that your phone has free space, then try again.';
  return <FieldError message={isVisible ? message : null} />;
}
