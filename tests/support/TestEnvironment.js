const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Jest gives a worker 500 ms to exit, and the system needs about half of that to free a gigabyte. */
const MAX_RETAINED_BYTE_COUNT = 450e6;

function collectExcessGarbage() {
  const { heapUsed, external } = process.memoryUsage();
  if (heapUsed + external > MAX_RETAINED_BYTE_COUNT) globalThis.gc?.();
}

module.exports = class TestEnvironment extends ReactNativeEnvironment {
  async setup() {
    collectExcessGarbage();
    await super.setup();
    process.env.TZ = 'UTC';
    // A test's own `process.env` is a copy, which cannot change the time zone.
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    // An animation that is still running would request frames forever, and keep the worker from exiting.
    this.global.requestAnimationFrame = () => 0;
    this.global.setTimeout = () => 0;
    await super.teardown();
  }
};
