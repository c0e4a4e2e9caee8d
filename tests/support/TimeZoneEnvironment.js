const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Exposes `setTimeZone` to tests, whose own `process.env` is a copy that cannot change the time zone. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = 'UTC';
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
