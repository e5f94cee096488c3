import type { Seed } from './seed'

export async function seedAmenities(_seed: Seed): Promise<void> {}
