import { create } from 'zustand';

/** The earlier pregnancy that the user has opened. It is not stored, so a launch opens the current one. */
export const useOpenedPregnancyId = create<string | null>(() => null);

/** Null opens the current pregnancy. */
export function openPregnancy(pregnancyId: string | null): void {
  useOpenedPregnancyId.setState(pregnancyId, true);
}
