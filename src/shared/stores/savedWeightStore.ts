import { create } from 'zustand';
import type { WeightSubject } from '@/src/shared/domain/records';

const savedWeightStore = create<{ subject: WeightSubject }>(() => ({ subject: 'mother' }));

export function notifyWeightSaved(subject: WeightSubject): void {
  savedWeightStore.setState({ subject });
}

/** Calls `listener` after every save, so the Weights tab can show the saved record. Returns the unsubscriber. */
export function subscribeToSavedWeights(listener: (subject: WeightSubject) => void): () => void {
  return savedWeightStore.subscribe(({ subject }) => listener(subject));
}
