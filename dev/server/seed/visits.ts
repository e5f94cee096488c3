import type { Seed } from './seed'

export async function seedVisits(_seed: Seed): Promise<void> {}
