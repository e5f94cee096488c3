import { availableParallelism } from 'node:os'
import { fileURLToPath } from 'node:url'

import { defineConfig } from 'vitest/config'

const TEST_SUFFIXES = process.env.FAULT_TEST_FORM === 'long' ? '{test,long}' : 'test'

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./mobile', import.meta.url)) } },
  test: {
    include: [`{contract,server,mobile,dev,test}/**/*.${TEST_SUFFIXES}.ts`],
    globalSetup: 'test/support/globalSetup.ts',
    setupFiles: 'test/support/seedPropertyTests.ts',
    env: { TZ: 'UTC' },
    // Loading the server's modules takes longer than most test files, so a worker does it once.
    isolate: false,
    // A worker runs up to two servers, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(3, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 25 } }
  }
})
