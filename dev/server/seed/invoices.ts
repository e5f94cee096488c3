import type { Seed } from './seed'

export async function seedInvoices(_seed: Seed): Promise<void> {}
