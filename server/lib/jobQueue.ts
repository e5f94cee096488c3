import { setTimeout as sleep } from 'node:timers/promises'

import { sql } from 'drizzle-orm'
import { fromDrizzle, type JobResult, PgBoss } from 'pg-boss'

import type { Context } from '../context'
import type { Database } from '../db/connection'
import type { Logger } from './logger'
import type { Mailer } from './mailer'

/** A job runs at least once, so `run` must be idempotent. A rejected run is retried with backoff. */
export type Job<Data extends object = object> = {
  name: string
  /** A cron expression in UTC. A scheduled job selects its due rows by `context.clock`. */
  cron?: string
  run(context: Context, data: Data): Promise<void>
}

type EnqueueOptions = {
  delaySeconds?: number
  /** Of the queued runs of one job, those with a higher priority start first. Defaults to 0. */
  priority?: number
}

export type JobQueue = {
  /** Adds one job per element of `items`. They commit or roll back with `transaction`. */
  enqueue: <Data extends object>(
    transaction: Database,
    job: Job<Data>,
    items: Data[],
    options?: EnqueueOptions
  ) => Promise<void>
  start: (context: Context, jobs: Job[]) => Promise<void>
  stop: () => Promise<void>
}

type JobQueueOptions = { databaseUrl: string; logger: Logger; runsSchedules: boolean }

// Exponential backoff capped at 10 minutes: 150 retries cover an outage of about one day.
const QUEUE_OPTIONS = {
  notify: true,
  retryLimit: 150,
  retryDelay: 2,
  retryBackoff: true,
  retryDelayMax: 600,
  expireInSeconds: 300,
  // The job of a process that died is retried after this long.
  heartbeatSeconds: 60,
  deleteAfterSeconds: 86_400
}

const WORK_OPTIONS = { batchSize: 50, burstWhenBatchFull: true, perJobResults: true } as const

// NOTIFY wakes a worker, and polling covers a lost notification. No user waits for a scheduled job.
const POLLING_INTERVAL_SECONDS = { enqueued: 2, scheduled: 15 }

/** A job whose completion cannot be stored would run again, and send its mail or push twice. */
async function waitForDatabase({ database }: Context, signal?: AbortSignal): Promise<void> {
  const isReachable = (): Promise<boolean> =>
    database.execute(sql`select 1`).then(
      () => true,
      () => false
    )
  while (!(await isReachable())) await sleep(1000, undefined, { signal })
}

export function createJobQueue({ databaseUrl, logger, runsSchedules }: JobQueueOptions): JobQueue {
  const boss = new PgBoss({
    connectionString: databaseUrl,
    max: 2,
    useListenNotify: true,
    superviseIntervalSeconds: 20,
    monitorIntervalSeconds: 20,
    schedule: runsSchedules
  })
  boss.on('error', (error) => logger.error({ err: error }, 'job queue error'))

  async function runJob(context: Context, job: Job, id: string, data: object): Promise<JobResult> {
    const mailer: Mailer = {
      ...context.mailer,
      send: (mail) => context.mailer.send({ ...mail, idempotencyKey: id })
    }
    try {
      await job.run({ ...context, mailer }, data)
      return { id, status: 'completed' }
    } catch (error) {
      logger.error({ err: error, job: job.name }, 'job failed')
      return { id, status: 'failed' }
    }
  }

  async function registerJob(context: Context, job: Job): Promise<void> {
    // A failed scheduled job is not retried, because its next run selects the same rows.
    await boss.createQueue(job.name, job.cron ? { ...QUEUE_OPTIONS, retryLimit: 0 } : QUEUE_OPTIONS)
    if (job.cron) await boss.schedule(job.name, job.cron, {}, { missed: 'once' })
    const options = {
      ...WORK_OPTIONS,
      notifyPollingIntervalSeconds: POLLING_INTERVAL_SECONDS[job.cron ? 'scheduled' : 'enqueued']
    }
    await boss.work<object, unknown, typeof options>(job.name, options, async (batch) => {
      const results = await Promise.all(batch.map(({ id, data }) => runJob(context, job, id, data)))
      await waitForDatabase(context, batch[0]?.signal)
      return results
    })
  }

  return {
    async enqueue(transaction, job, items, { delaySeconds = 0, priority = 0 } = {}) {
      if (items.length === 0) return
      const startAfter = delaySeconds > 0 ? new Date(Date.now() + delaySeconds * 1000) : undefined
      const jobs = items.map((data) => ({ data, startAfter, priority }))
      await boss.insert(job.name, jobs, { db: fromDrizzle(transaction, sql) })
    },
    async start(context, jobs) {
      await boss.start()
      for (const job of jobs) await registerJob(context, job)
    },
    stop: () => boss.stop({ timeout: 10_000 })
  }
}
