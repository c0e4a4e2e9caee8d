import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { formatFailure } from '@/src/shared/errors/formatFailure';
import { FieldError } from './FieldError';

interface SaveErrorProps {
  error: Error | null;
}

export function SaveError({ error }: SaveErrorProps): ReactElement {
  return <FieldError message={error && formatFailure(t`This couldn’t be saved.`, error)} />;
}
