import type { ScreenScenario } from '../scenario'

export const notificationScenarios: ScreenScenario[] = []
