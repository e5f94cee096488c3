import { connectClient } from '@oriel/server/db/migrate'
import pg from 'pg'
import { onTestFinished } from 'vitest'

import { startStandIns } from '../../dev/server/standIns'
import { createTestDatabase } from '../support/databases'
import { findFreePort } from '../support/ports'
import { startServerProcess } from '../support/serverProcess'
import { createSignInHelpers } from '../support/signIn'
import { startTcpProxy } from '../support/tcpProxy'

function startDatabaseProxy({ host, port }) {
  return startTcpProxy(() =>
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port }
  )
}

/**
 * Two server processes behind a round-robin proxy. They reach one database through another proxy,
 * and share stand-ins that run in the test's process.
 */
export async function startCluster() {
  const databaseUrl = await createTestDatabase()
  const { user, password, database, ...address } = new pg.Client(databaseUrl)
  const databaseProxy = await startDatabaseProxy(address)
  const ports = [await findFreePort(), await findFreePort()]
  const healthyPorts = new Set(ports)
  let connectionCount = 0
  const balancer = await startTcpProxy(() => ({
    port: [...healthyPorts][connectionCount++ % healthyPorts.size]
  }))
  const standIns = await startStandIns(balancer.url)
  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':')
  const environment = Object.assign(
    {
      DATABASE_URL: `postgres://${credentials}@127.0.0.1:${databaseProxy.port}/${database}`,
      PUBLIC_URL: balancer.url,
      USER_REQUESTS_PER_MINUTE: '1000000'
    },
    ...Object.values(standIns).map((standIn) => standIn.environment)
  )
  const processes = await Promise.all(ports.map((port) => startServerProcess(environment, port)))
  const databaseClient = await connectClient(databaseUrl)

  onTestFinished(async () => {
    await Promise.all(processes.map((serverProcess) => serverProcess.kill()))
    await Promise.all(
      [balancer, databaseProxy, ...Object.values(standIns)].map((part) => part.stop())
    )
    await databaseClient.end()
  })

  return {
    ...createSignInHelpers(balancer.url, { standIns }),
    url: balancer.url,
    standIns,
    databaseClient,
    hasCrashedProcess: () => processes.some((serverProcess) => serverProcess.hasExited()),
    cutClientConnections: balancer.cutConnections,
    setDatabaseReachable: databaseProxy.setOnline,
    endDatabaseConnections: () =>
      databaseClient.query(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`
      ),
    /** Sends SIGKILL to one process and starts it again. */
    async restartProcess(index: number) {
      await processes[index].kill()
      healthyPorts.delete(ports[index])
      processes[index] = await startServerProcess(environment, ports[index])
      healthyPorts.add(ports[index])
    }
  }
}
