import { randomUUID } from 'node:crypto'

import { membershipRoutes } from '@oriel/contract/memberships/routes'
import { teamRoutes } from '@oriel/contract/team/routes'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { NetworkError } from '@/lib/api/request'

import { createApiCaller, renderApp, serverUrl } from '../renderApp'

const ACCESS_QR_LABEL = 'Access QR code'

function setStoreOutcome(outcome: 'purchased' | 'refused' | 'timeout') {
  return fetch(`${serverUrl}/dev/store/${outcome}`, { method: 'POST' })
}

async function pressControl(role: 'button' | 'radio', name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }))
}

/** The server is shared, so each test joins as a new member. */
async function renderPlansAsNewMember() {
  const email = `${randomUUID()}@kestrel.example`
  const callAsAdmin = await createApiCaller('otherAdmin')
  await callAsAdmin(teamRoutes.createUser, { body: { email, name: 'Zora Zeller' } })
  return renderApp({ login: email, path: '/membership', hasStoreBilling: true })
}

async function joinGymPlanInStore() {
  await pressControl('radio', /^Gym\W*€49.00/)
  await pressControl('radio', /App store/)
  await pressControl('button', 'Join')
}

test.each([
  ['refused', /store refused the purchase.*try again/],
  ['timeout', /did not answer in time.*try again/]
])('acceptance check 11: after the outcome %s, a retry activates', async (outcome, message) => {
  await setStoreOutcome(outcome)
  await renderPlansAsNewMember()
  await joinGymPlanInStore()
  await screen.findByText(message)
  expect(screen.getByText('Pending')).toBeOnTheScreen()
  expect(screen.queryByLabelText(ACCESS_QR_LABEL)).toBeNull()

  await setStoreOutcome('purchased')
  await pressControl('button', 'Try again')

  expect(await screen.findByLabelText(ACCESS_QR_LABEL)).toBeOnTheScreen()
})

test('a purchase whose receipt did not reach the server is restored later', async () => {
  await setStoreOutcome('purchased')
  const { api } = await renderPlansAsNewMember()
  const callRoute = api.call.bind(api)
  const rejectReceipt = jest.fn(() => Promise.reject(new NetworkError('connection lost')))
  const apiCall = jest
    .spyOn(api, 'call')
    .mockImplementation((route, ...rest) =>
      route === membershipRoutes.submitStoreReceipt ? rejectReceipt() : callRoute(route, ...rest)
    )
  await joinGymPlanInStore()
  await waitFor(() => expect(rejectReceipt).toHaveBeenCalled())
  await screen.findByText('Pending')

  apiCall.mockRestore()
  await pressControl('button', 'Restore purchase')

  expect(await screen.findByLabelText(ACCESS_QR_LABEL)).toBeOnTheScreen()
})
