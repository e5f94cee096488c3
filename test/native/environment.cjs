const ReactNativeEnvironment = require(require('jest-expo/ios/jest-preset').testEnvironment)

/** Exposes Node's network clients, because the preset replaces the global ones with mocks. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup()
    this.global.nodeNetwork = { fetch, AbortController, WebSocket: require('ws') }
  }
}
