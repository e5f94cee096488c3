const { fork } = require('node:child_process')
const { once } = require('node:events')

module.exports = async function startDemoServer() {
  globalThis.demoServer = fork(require.resolve('../support/demoServerProcess.ts'), {
    execArgv: ['--import', 'tsx']
  })
  const [url] = await Promise.race([
    once(globalThis.demoServer, 'message'),
    once(globalThis.demoServer, 'exit')
  ])
  if (typeof url !== 'string') throw new Error(`demo server exited with code ${url}`)
  process.env.ORIEL_TEST_SERVER_URL = url
}
