import { noticeRoutes } from '@oriel/contract/notices/routes'

import type { ScreenScenario } from '../scenario'

const OPEN_DISRUPTION = 'Ventilation down on the west side'
const RESOLVED_DISRUPTION = 'No hot water in the kitchens'

function createPathLookup(title: string) {
  return async (client) => {
    const notices = await client.listItems(noticeRoutes.listNotices)
    return `/notices/${notices.find((notice) => notice.title === title).id}`
  }
}

const STAFF_NOTICE = {
  login: 'facilities',
  path: createPathLookup(OPEN_DISRUPTION),
  text: '6 people affected'
}

export const noticeScenarios: ScreenScenario[] = [
  { name: 'notices', login: 'facilities', path: '/notices', text: OPEN_DISRUPTION },
  {
    name: 'notice-disruption',
    login: 'member',
    path: createPathLookup(OPEN_DISRUPTION),
    text: 'Affects me too'
  },
  {
    name: 'notice-works',
    login: 'member',
    path: createPathLookup('Lift 3 service on Saturday'),
    text: 'Ask Management'
  },
  {
    name: 'notice-feedback',
    login: 'otherMember',
    path: '/office',
    text: 'Still broken'
  },
  { name: 'notice-staff', ...STAFF_NOTICE },
  {
    name: 'notice-staff-resolved',
    login: 'facilities',
    path: createPathLookup(RESOLVED_DISRUPTION),
    text: '4 people affected'
  },
  {
    name: 'notice-resolve-sheet',
    ...STAFF_NOTICE,
    interact: (page, t) =>
      page.getByRole('button', { name: t('notices.resolve.actions.disruption') }).click()
  },
  { name: 'notice-new', login: 'facilities', path: '/notices/new', text: 'Who sees it' }
]
