import type { ReactElement } from 'react';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';

export function DiaryScreen(): ReactElement {
  return <ScreenHeader title="Diary" />;
}
