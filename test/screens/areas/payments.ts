import type { ScreenScenario } from '../scenario'

export const paymentScenarios: ScreenScenario[] = []
