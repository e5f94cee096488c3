import type { Seed } from './seed'

export async function seedNotices(_seed: Seed): Promise<void> {}
