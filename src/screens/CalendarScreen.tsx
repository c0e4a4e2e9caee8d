import type { ReactElement } from 'react';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';

export function CalendarScreen(): ReactElement {
  return <ScreenHeader title="Calendar" />;
}
