import type { Seed } from './seed'

export async function seedMemberships(_seed: Seed): Promise<void> {}
