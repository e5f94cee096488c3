import type { ScreenScenario } from '../scenario'

export const amenityScenarios: ScreenScenario[] = [
  { name: 'amenities', login: 'member', path: '/amenities', text: 'Rooftop garden' },
  { name: 'amenities-detail', login: 'member', path: '/amenities/sauna', text: 'For members' },
  { name: 'amenities-manage', login: 'management', path: '/manage/amenities', text: 'Gym & Spa' },
  { name: 'amenities-edit', login: 'management', path: '/manage/amenities/sauna', text: 'Level 2' },
  {
    name: 'amenities-plan-sheet',
    login: 'management',
    path: '/manage/amenities',
    text: 'Gym & Spa',
    interact: (page) => page.getByRole('button', { name: /^Gym & Spa/ }).click()
  }
]
