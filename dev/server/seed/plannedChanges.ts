import type { Seed } from './seed'

export async function seedPlannedChanges(_seed: Seed): Promise<void> {}
