import type { ScreenScenario } from '../scenario'

export const membershipScenarios: ScreenScenario[] = []
