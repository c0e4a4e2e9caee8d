import type { ReactElement } from 'react';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';

export function SetupScreen(): ReactElement {
  return <ScreenHeader title="Setup" />;
}
