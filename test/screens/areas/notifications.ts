import type { ScreenScenario } from '../scenario'

export const notificationScenarios: ScreenScenario[] = [
  { name: 'notifications', login: 'admin', path: '/notifications', text: '· Management' },
  {
    name: 'notification-settings',
    login: 'admin',
    path: '/notifications/settings',
    text: 'When a desk writes to you'
  },
  {
    name: 'notification-settings-staff',
    login: 'reception',
    path: '/notifications/settings',
    text: 'When a tenant writes to your desk'
  }
]
