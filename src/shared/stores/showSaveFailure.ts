import { t } from '@lingui/core/macro';
import { formatFailure } from '@/src/shared/errors/formatFailure';
import { showToast } from './toastStore';

/** For a change that is saved at once, with no form to show its error. */
export function showSaveFailure(error: unknown): void {
  showToast(formatFailure(t`This couldn’t be saved.`, error));
}
