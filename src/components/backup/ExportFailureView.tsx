import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { TaskResultView } from '@/src/components/status/TaskResultView';
import { describeExportFailure } from '@/src/shared/backup/failureText';

interface ExportFailureViewProps {
  error: Error;
  onRetry: () => void;
}

export function ExportFailureView({ error, onRetry }: ExportFailureViewProps): ReactElement {
  return (
    <TaskResultView outcome="failure" {...describeExportFailure(error)}>
      <Button label={t`Try again`} onPress={onRetry} />
    </TaskResultView>
  );
}
