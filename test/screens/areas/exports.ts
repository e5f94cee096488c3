import type { ScreenScenario } from '../scenario'

export const exportScenarios: ScreenScenario[] = [
  { name: 'exports', login: 'management', path: '/manage/exports', text: 'Directory' }
]
