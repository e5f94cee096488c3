import { setTimeout as sleep } from 'node:timers/promises'

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(getValue: () => Value | Promise<Value>, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs
  while (Date.now() < deadline) {
    const value = await getValue()
    if (value) return value
    await sleep(10)
  }
  throw new Error(`no truthy value within timeoutMs=${timeoutMs}: ${getValue}`)
}
