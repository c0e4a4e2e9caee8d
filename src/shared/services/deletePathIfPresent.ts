import type { FileSystem } from './FileSystem';

export function deletePathIfPresent(fileSystem: FileSystem, uri: string): void {
  if (fileSystem.hasPath(uri)) fileSystem.deletePath(uri);
}
