const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

function setTimeZone(timeZone) {
  if (timeZone === undefined) {
    delete process.env.TZ;
  } else {
    process.env.TZ = timeZone;
  }
}

/**
 * Adds a global `setTimeZone(ianaName)`, whose effect ends with the test. Tests
 * cannot set `process.env.TZ` themselves, since Jest gives them a copy of it.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      setTimeZone(this.originalTimeZone);
    }
  }
};
