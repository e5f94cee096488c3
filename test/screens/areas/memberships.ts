import type { ScreenScenario } from '../scenario'

export const membershipScenarios: ScreenScenario[] = [
  { name: 'membership-join', login: 'member', path: '/membership', text: 'Gym & Spa' },
  { name: 'membership-active', login: 'colleague', path: '/membership', text: 'Pause membership' },
  {
    name: 'membership-pending',
    login: 'viktor@halden.example',
    path: '/membership',
    text: 'Waiting for approval'
  },
  {
    name: 'membership-unpaid',
    login: 'member@lumen.example',
    path: '/membership',
    text: 'Pay €49.00'
  },
  {
    name: 'membership-receipts',
    login: 'otherMember',
    path: '/membership/receipts',
    text: '€79.00'
  },
  {
    name: 'membership-company-list',
    login: 'admin',
    path: '/company/memberships',
    text: 'Viktor Horvat'
  },
  {
    name: 'membership-approval-sheet',
    login: 'admin',
    path: '/company/memberships',
    text: 'Viktor Horvat',
    interact: (page) => page.getByRole('button', { name: /Viktor Horvat/ }).click()
  },
  {
    name: 'membership-tower-list',
    login: 'management',
    path: '/manage/memberships',
    text: 'Priya Nair'
  }
]
