import { availableParallelism } from 'node:os'

import { defineConfig } from '@playwright/test'

import { CHROMIUM_LAUNCH_OPTIONS } from './support/chromium'

// A test's page lives for seconds. Spare processes and optimizing compilers cost more than they save.
const SHORT_LIVED_PAGE_ARGS = [
  '--disable-site-isolation-trials',
  '--renderer-process-limit=1',
  '--js-flags=--no-maglev --no-turbofan --no-enable-lazy-source-positions'
]

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: './output/results',
  fullyParallel: true,
  workers: Number(process.env.TEST_WORKERS ?? Math.min(4, availableParallelism())),
  forbidOnly: true,
  reporter: 'line',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: {
      ...CHROMIUM_LAUNCH_OPTIONS,
      args: [...CHROMIUM_LAUNCH_OPTIONS.args, ...SHORT_LIVED_PAGE_ARGS]
    },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure'
  },
  projects: [
    { name: 'journeys', testDir: './journeys' },
    { name: 'screenshots', testDir: './screens', timeout: 300_000 }
  ]
})
