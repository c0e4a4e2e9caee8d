/** State that the fake file system and the fake SQLite share. Tests replace its fields to inject faults. */
export interface FakeDisk {
  availableByteCount: number;
  /** Runs before each file and database operation. Throwing from it fails that operation. */
  beforeOperation: (operation: DiskOperation) => void;
}

export interface DiskOperation {
  /** The method name and its URI or SQL. */
  description: string;
  /** Whether the operation needs free space. */
  isWrite: boolean;
}

export function createFakeDisk(): FakeDisk {
  return { availableByteCount: 64e9, beforeOperation: () => undefined };
}

export function createDiskFullError(): Error {
  return new Error('ENOSPC: no space left on device');
}
