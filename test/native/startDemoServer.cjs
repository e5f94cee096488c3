const { fork } = require('node:child_process')
const { once } = require('node:events')

// One server per worker, because parallel sign-ins of one address replace each other's code.
module.exports = async function startDemoServer({ maxWorkers }) {
  globalThis.demoServer = fork(
    require.resolve('../support/demoServerProcess.ts'),
    [String(maxWorkers)],
    { execArgv: ['--import', 'tsx'] }
  )
  const [urls] = await Promise.race([
    once(globalThis.demoServer, 'message'),
    once(globalThis.demoServer, 'exit')
  ])
  if (typeof urls !== 'string') throw new Error(`demo server exited with code ${urls}`)
  process.env.ORIEL_TEST_SERVER_URLS = urls
}
