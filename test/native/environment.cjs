const ReactNativeEnvironment = require(require('jest-expo/ios/jest-preset').testEnvironment)

/** Exposes Node's network clients, because the preset replaces the global ones with mocks. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  timers = []

  async setup() {
    await super.setup()
    this.global.nodeNetwork = { fetch, AbortController, WebSocket: require('ws') }
    for (const name of ['setTimeout', 'setInterval']) {
      const startTimer = this.global[name]
      this.global[name] = (...args) => {
        const timer = startTimer(...args)
        this.timers.push(timer)
        return timer
      }
    }
  }

  /** Animation frames and query cache timers would otherwise outlive the test file. */
  async teardown() {
    for (const timer of this.timers) clearTimeout(timer)
    await super.teardown()
  }
}
