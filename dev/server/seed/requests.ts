import type { Seed } from './seed'

export async function seedRequests(_seed: Seed): Promise<void> {}
