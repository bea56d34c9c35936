const { TestEnvironment } = require('jest-environment-node');

/**
 * Gives a test file the global `setTimeZone(name)`. Inside a test, `process.env` is a copy, so only
 * the environment can change the zone that `Date` uses.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
