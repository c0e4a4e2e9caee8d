import type { ReactElement } from 'react';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';

export function WeightsScreen(): ReactElement {
  return <ScreenHeader title="Weights" />;
}
