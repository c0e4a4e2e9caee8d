import { ExpectedError } from '@/src/shared/errors/failureCause';

export class TaskCanceledError extends ExpectedError {
  override name = 'TaskCanceledError';
}

/** Connects a long-running export or restore to its progress bar and its Cancel button. */
export interface TaskControl {
  signal: AbortSignal;
  /** Receives the completed share of the work, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Reports `fraction`, or throws `TaskCanceledError` if `control.signal` is aborted. */
export function reportProgress(control: TaskControl, fraction: number): void {
  if (control.signal.aborted) throw new TaskCanceledError('signal is aborted');
  control.onProgress(fraction);
}
