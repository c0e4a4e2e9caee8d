const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class TestEnvironment extends ReactNativeEnvironment {
  async setup() {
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
