import { t } from '@lingui/core/macro';
import { formatFailure } from '@/src/shared/errors/formatFailure';
import { showToast } from './toastStore';

/** A run survives the editor that the next deletion needs, but not a pause this long. */
const MAX_RUN_GAP_MS = 60_000;

type UndoStep = () => Promise<void> | void;

interface Deletion {
  /** Consecutive deletions with one key form a run. */
  runKey: string;
  undoDeletion: UndoStep;
  /** Returns the toast's text for a run of `count` deletions. */
  formatMessage: (count: number) => string;
  isForNextScreen?: boolean;
}

/** `steps` has the latest deletion first. */
let currentRun: { key: string; steps: UndoStep[]; lastDeletionMs: number } | null = null;

export function endUndoRun(): void {
  currentRun = null;
}

async function runUndoSteps(steps: UndoStep[]): Promise<void> {
  for (const [index, step] of steps.entries()) {
    try {
      await step();
    } catch (error) {
      return showUndoToast(formatFailure(t`That couldn’t be brought back.`, error), steps.slice(index));
    }
  }
}

function showUndoToast(message: string, steps: UndoStep[], isForNextScreen?: boolean): void {
  const action = { label: t`Undo`, onPress: () => void runUndoSteps(steps) };
  showToast(message, { action, isForNextScreen, onDismiss: endUndoRun });
}

/** Shows a toast whose Undo reverses every deletion of the run. */
export function offerUndo({ runKey, undoDeletion, formatMessage, isForNextScreen }: Deletion): void {
  const earlierSteps =
    currentRun?.key === runKey && Date.now() - currentRun.lastDeletionMs < MAX_RUN_GAP_MS
      ? currentRun.steps
      : [];
  currentRun = { key: runKey, steps: [undoDeletion, ...earlierSteps], lastDeletionMs: Date.now() };
  showUndoToast(formatMessage(currentRun.steps.length), currentRun.steps, isForNextScreen);
}
