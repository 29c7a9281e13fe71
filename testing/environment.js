const SkiaEnvironment = require('@shopify/react-native-skia/jestEnv.js').default

const DEFAULT_TIME_ZONE = 'UTC'

/** Adds `setTimeZone`, because the `process.env` inside a test is a copy that `Date` ignores. */
module.exports = class TestEnvironment extends SkiaEnvironment {
  async setup() {
    await super.setup()
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone
    }
    this.global.setTimeZone(DEFAULT_TIME_ZONE)
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') this.global.setTimeZone(DEFAULT_TIME_ZONE)
  }
}
