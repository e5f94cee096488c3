import type { ScreenScenario } from '../scenario'

export const coreScenarios: ScreenScenario[] = [
  { name: 'sign-in', path: '/', text: 'Send me a code' },
  { name: 'home-admin', login: 'admin', path: '/', text: 'Unit 12A' },
  { name: 'home-new-member', login: 'newMember', path: '/', text: 'Unit 12B' },
  {
    name: 'home-two-units',
    login: 'otherMember',
    path: '/',
    text: 'Air handling unit being replaced'
  },
  { name: 'home-long-name', login: 'admin@hartwig.example', path: '/', text: 'Unit 5A' },
  {
    name: 'home-offline',
    login: 'member',
    path: '/',
    text: 'Unit 12A',
    interact: (page) => page.context().setOffline(true)
  },
  { name: 'home-staff', login: 'management', path: '/', text: 'Aster Capital' },
  { name: 'more-admin', login: 'admin', path: '/more', text: 'Elena Marin' },
  { name: 'more-management', login: 'management', path: '/more', text: 'Daniel Reuter' },
  { name: 'profile', login: 'member', path: '/profile', text: 'member@halden.example' }
]
