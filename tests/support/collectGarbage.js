/**
 * Jest gives a worker 500 ms to exit, and the system needs half of that to free a gigabyte. The logic tests are the
 * shortest and so run last, which makes them the time to drop what the flows have left.
 */
const MAX_RETAINED_BYTE_COUNT = 400e6;

const { heapUsed, external } = process.memoryUsage();
if (heapUsed + external > MAX_RETAINED_BYTE_COUNT) globalThis.gc?.();
