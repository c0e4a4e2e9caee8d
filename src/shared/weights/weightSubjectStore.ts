import { create } from 'zustand';
import type { WeightSubject } from './weightRecord';

/** The subject that the Weights tab shows. Saving a weight selects its subject, so the tab shows the new record. */
export const useWeightSubjectStore = create<{ subject: WeightSubject }>(() => ({ subject: 'mother' }));

export function selectWeightSubject(subject: WeightSubject): void {
  useWeightSubjectStore.setState({ subject });
}
