const { TestEnvironment } = require('jest-environment-node');

/**
 * Runs a test file in the time zone that its `@timezone` docblock pragma names. A test cannot set
 * it, because Jest gives each test file a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];
  previousTimeZone = process.env.TZ;

  constructor(config, context) {
    super(config, context);
    process.env.TZ = context.docblockPragmas.timezone;
  }

  async teardown() {
    if (this.previousTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.previousTimeZone;
    await super.teardown();
  }
};
