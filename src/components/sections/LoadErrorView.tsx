import type { ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { IconMedallion } from '@/src/components/illustrations/IconMedallion';
import { StatusView } from './StatusView';

interface LoadErrorViewProps {
  onRetry: () => void;
}

export function LoadErrorView({ onRetry }: LoadErrorViewProps): ReactElement {
  return (
    <StatusView
      illustration={<IconMedallion icon="book-alert-outline" />}
      title="Your records didn’t open"
      message="Nothing has been changed or deleted. Check that your phone has free space, then try again."
    >
      <Button label="Retry" onPress={onRetry} />
    </StatusView>
  );
}
