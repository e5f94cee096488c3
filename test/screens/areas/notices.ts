import type { ScreenScenario } from '../scenario'

export const noticeScenarios: ScreenScenario[] = []
