import type { ReactElement } from 'react';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';

export function TodayScreen(): ReactElement {
  return <ScreenHeader title="Today" />;
}
