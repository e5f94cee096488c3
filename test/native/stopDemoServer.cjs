const { once } = require('node:events')

module.exports = async function stopDemoServer() {
  globalThis.demoServer.disconnect()
  await once(globalThis.demoServer, 'exit')
}
