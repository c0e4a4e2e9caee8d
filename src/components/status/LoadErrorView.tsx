import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { formatFailure } from '@/src/shared/errors/formatFailure';
import { IconMedallion } from './IconMedallion';
import { StatusView } from './StatusView';

interface LoadErrorViewProps {
  error: Error;
  onRetry: () => void;
}

export function LoadErrorView({ error, onRetry }: LoadErrorViewProps): ReactElement {
  return (
    <StatusView
      illustration={<IconMedallion icon="book-alert-outline" />}
      title={t`Your records didn’t open`}
      message={formatFailure(t`Nothing has been changed or deleted.`, error)}
    >
      <Button label={t`Retry`} onPress={onRetry} />
    </StatusView>
  );
}
