import type { ScreenScenario } from '../scenario'

export const passkeyScenarios: ScreenScenario[] = [
  { name: 'passkeys', login: 'admin', path: '/passkeys', text: 'Apple Passwords' },
  { name: 'passkeys-empty', login: 'member', path: '/passkeys', text: 'No passkeys yet' },
  {
    name: 'passkeys-remove',
    login: 'admin',
    path: '/passkeys',
    text: 'Apple Passwords',
    interact: (page, t) =>
      page.getByLabel(t('passkeys.removeNamed', { name: 'Apple Passwords' })).click()
  },
  { name: 'devices', login: 'admin', path: '/devices', text: 'iPhone 17 Pro' }
]
