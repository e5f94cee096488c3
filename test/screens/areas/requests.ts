import { requestRoutes } from '@oriel/contract/requests/routes'

import { createButtonPress, type ScreenScenario } from '../scenario'

function createPathLookup(search: string, prefix = '/requests/') {
  return async (client) => {
    const [request] = await client.listItems(requestRoutes.listRequests, { query: { search } })
    return prefix + request.id
  }
}

const STAFF_DETAIL = {
  login: 'facilities',
  path: createPathLookup('Kitchen tap'),
  text: 'Spare cartridges are in store room B1.'
}
const QUEUE = {
  login: 'facilities',
  path: createPathLookup('Kitchen tap', '/queue?requestId='),
  text: 'Spill by the lifts'
}

export const requestScenarios: ScreenScenario[] = [
  { name: 'requests-services', login: 'member', path: '/services', text: 'Airport transfer' },
  {
    name: 'requests-services-staff',
    login: 'reception',
    path: '/services',
    text: 'File a request for a tenant'
  },
  {
    name: 'requests-form-parking',
    login: 'member',
    path: '/requests/new?type=parking',
    text: 'B2-14'
  },
  {
    name: 'requests-form-urgent',
    login: 'otherMember',
    path: '/requests/new?type=maintenance',
    text: 'Unit 15A',
    interact: (page) => page.getByRole('switch').click()
  },
  {
    name: 'requests-form-staff-errors',
    login: 'reception',
    path: '/requests/new?type=transport',
    text: 'Destination',
    interact: createButtonPress('requests.form.submit')
  },
  {
    name: 'requests-history',
    login: 'admin',
    path: createPathLookup('Airport transfer', '/requests?scope=company&requestId='),
    text: 'Two more archive keys'
  },
  {
    name: 'requests-history-empty',
    login: 'newMember',
    path: '/requests',
    text: 'No requests yet'
  },
  {
    name: 'requests-detail',
    login: 'member',
    path: createPathLookup('Kitchen tap'),
    text: 'Marta is on it'
  },
  {
    name: 'requests-detail-done',
    login: 'member',
    path: createPathLookup('Veranda clean'),
    text: 'How did we do?'
  },
  { name: 'requests-detail-staff', ...STAFF_DETAIL },
  {
    name: 'requests-note-sheet',
    ...STAFF_DETAIL,
    interact: createButtonPress('requests.note.add')
  },
  {
    name: 'requests-reject-sheet',
    ...STAFF_DETAIL,
    interact: createButtonPress('requests.transitions.rejected.action')
  },
  { name: 'requests-queue', ...QUEUE },
  { name: 'requests-queue-filter', ...QUEUE, interact: createButtonPress('requests.queue.filter') }
]
