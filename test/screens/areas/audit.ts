import type { ScreenScenario } from '../scenario'

export const auditScenarios: ScreenScenario[] = []
