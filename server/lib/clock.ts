export type Clock = {
  /** The current instant as an ISO string in UTC. */
  now: () => string
}

export const systemClock: Clock = { now: () => new Date().toISOString() }
