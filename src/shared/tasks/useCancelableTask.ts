import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { showToast } from '@/src/shared/stores/toastStore';
import { TaskCanceledError, type TaskControl } from './taskControl';

export interface CancelableTask<Input, Result> {
  /** Is ignored while the task runs. */
  start: (input: Input) => void;
  cancel: () => void;
  /** Clears `result` and `error`. */
  reset: () => void;
  isRunning: boolean;
  /** A whole percentage, or null until the running task first reports. */
  percent: number | null;
  result: Result | undefined;
  /** A cancel is not an error. */
  error: Error | null;
}

/** Runs one task at a time with progress, and cancels it when the screen closes. A cancel shows `canceledMessage`. */
export function useCancelableTask<Input, Result>(
  runTask: (input: Input, control: TaskControl) => Promise<Result>,
  canceledMessage: string,
): CancelableTask<Input, Result> {
  const activeController = useRef<AbortController | null>(null);
  const [percent, setPercent] = useState<number | null>(null);
  const { mutate, reset, isPending, data, error } = useMutation({
    mutationFn: ({ input, signal }: { input: Input; signal: AbortSignal }) =>
      runTask(input, { signal, onProgress: (fraction) => setPercent(Math.floor(fraction * 100)) }),
    onSettled() {
      activeController.current = null;
    },
  });

  useEffect(() => () => activeController.current?.abort(), []);

  return {
    start(input) {
      if (activeController.current) return;
      activeController.current = new AbortController();
      setPercent(null);
      mutate(
        { input, signal: activeController.current.signal },
        {
          onError(taskError) {
            if (taskError instanceof TaskCanceledError) showToast(canceledMessage);
          },
        },
      );
    },
    cancel: () => activeController.current?.abort(),
    reset,
    isRunning: isPending,
    percent: isPending ? percent : null,
    result: data,
    error: error instanceof TaskCanceledError ? null : error,
  };
}
