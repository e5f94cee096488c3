import type { Seed } from './seed'

export async function seedRooms(_seed: Seed): Promise<void> {}
