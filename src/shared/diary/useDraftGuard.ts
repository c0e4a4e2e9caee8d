import { t } from '@lingui/core/macro';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useStorage } from '@/src/shared/database/useStorage';
import { formatFailure } from '@/src/shared/errors/formatFailure';
import { useDiscardGuard } from '@/src/shared/hooks/useDiscardGuard';
import { showDialog } from '@/src/shared/stores/dialogStore';
import { showToast } from '@/src/shared/stores/toastStore';
import type { DiaryEditSession } from './DiaryEditSession';

interface UnsavedChanges {
  hasChanges: boolean;
  /** False while a change or a photo is not in the stored draft, so that keeping the draft would lose it. */
  isDraftComplete: boolean;
}

/** Asks before the editor is left with changes. It offers to keep the draft only if the draft holds all of them. */
export function useDraftGuard(
  session: DiaryEditSession,
  { hasChanges, isDraftComplete }: UnsavedChanges,
): void {
  const navigation = useNavigation();
  const storage = useStorage();

  function discardDraft(): void {
    storage
      .runOperation(session.discardDraft)
      .catch((error) => showToast(formatFailure(t`The draft couldn’t be deleted.`, error)));
  }

  /** Rejects if the draft to keep cannot be written. */
  async function confirmRemoval(): Promise<boolean> {
    const choice = await showDialog({
      title: t`Keep this as a draft?`,
      message: t`A draft waits at the top of your diary until you finish it.`,
      actions: [
        { label: t`Keep draft`, value: 'keep' },
        { label: t`Discard`, value: 'discard', variant: 'danger' },
      ],
      cancelLabel: t`Keep editing`,
    });
    if (choice === 'discard') discardDraft();
    if (choice === 'keep') await storage.runOperation(session.writeDraft);
    return choice !== null;
  }

  useDiscardGuard(hasChanges && !isDraftComplete, discardDraft);
  usePreventRemove(hasChanges && isDraftComplete, ({ data }) => {
    confirmRemoval().then(
      (isConfirmed) => isConfirmed && navigation.dispatch(data.action),
      (error) => showToast(formatFailure(t`Your draft isn’t being kept.`, error)),
    );
  });
}
