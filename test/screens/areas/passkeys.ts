import type { ScreenScenario } from '../scenario'

export const passkeyScenarios: ScreenScenario[] = []
