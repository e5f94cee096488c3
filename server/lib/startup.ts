/** A problem that the operator can fix. Its message is printed without a stack trace. */
export class StartupError extends Error {}

export type Stop = () => Promise<void>

export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error)
  process.exit(1)
}

/** Runs an entry point, and calls the function that it returns on SIGINT or SIGTERM. */
export async function runUntilSignal(start: () => Promise<Stop>): Promise<void> {
  try {
    const stop = await start()
    await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve))
    await stop()
    process.exit(0)
  } catch (error) {
    exitWithError(error)
  }
}
