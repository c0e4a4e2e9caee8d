import type { ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { FloatingActions } from '@/src/components/buttons/FloatingActions';
import { DiaryDraftsCard } from '@/src/components/cards/DiaryDraftsCard';
import { PhotoPrints } from '@/src/components/illustrations/PhotoPrints';
import { DiaryEntryList } from '@/src/components/lists/DiaryEntryList';
import type { DiarySummary } from '@/src/shared/domain/diarySummary';
import { useDiaryDrafts } from '@/src/shared/hooks/useDiary';
import { usePregnancy } from '@/src/shared/hooks/usePregnancy';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { StatusView } from './StatusView';

const EMPTY_STATES = {
  ongoing: {
    icon: 'human-pregnant',
    message: 'Keep a scan, a belly photo or a few words. They become your own e-book.',
  },
  birth: { icon: 'baby-face-outline', message: 'Keep a photo or a few words. They become your own e-book.' },
  ended: {
    icon: 'feather',
    message: 'This space is yours, if you ever want to write something down or keep a photo.',
  },
} as const;

interface DiaryEntriesSectionProps {
  summaries: DiarySummary[];
}

/** The unsaved drafts and every entry, or the empty state. */
export function DiaryEntriesSection({ summaries }: DiaryEntriesSectionProps): ReactElement {
  const { outcome } = usePregnancy();
  const navigation = useRootNavigation();
  const drafts = useDiaryDrafts().data ?? [];
  const addButton = <Button label="Add" icon="plus" onPress={() => navigation.navigate('DiaryEditor', {})} />;

  if (summaries.length === 0 && drafts.length === 0) {
    const { icon, message } = EMPTY_STATES[outcome ?? 'ongoing'];
    return (
      <StatusView
        illustration={<PhotoPrints backIcon={icon} frontIcon={outcome === 'ended' ? 'leaf' : 'heart'} />}
        title="No entries yet"
        message={message}
      >
        {addButton}
      </StatusView>
    );
  }
  return (
    <>
      <DiaryEntryList
        summaries={summaries}
        header={drafts.length > 0 ? <DiaryDraftsCard drafts={drafts} /> : null}
      />
      <FloatingActions>{addButton}</FloatingActions>
    </>
  );
}
