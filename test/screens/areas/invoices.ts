import type { ScreenScenario } from '../scenario'

export const invoiceScenarios: ScreenScenario[] = []
