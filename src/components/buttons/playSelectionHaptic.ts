import { selectionAsync } from 'expo-haptics';

/** Plays the system's selection tick. A phone without a vibrator rejects, which is not an error here. */
export function playSelectionHaptic(): void {
  selectionAsync().catch(() => undefined);
}
