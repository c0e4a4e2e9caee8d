import type { File } from 'expo-file-system';

export function deleteFileIfPresent(file: File): void {
  if (file.exists) file.delete();
}
