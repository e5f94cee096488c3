import { getPassPayload } from '@oriel/contract/visits/passCodes'
import { visitRoutes } from '@oriel/contract/visits/routes'
import { act, screen, waitFor } from '@testing-library/react-native'
import { notificationAsync } from 'expo-haptics'

import { navigationRef } from '@/app/navigation/linking'

import { CURRENT_WINDOW, VISIT_BODY } from '../../fixtures/visits'
import { createApiCaller, renderApp } from '../renderApp'

/** Returns the payload of a pass that is valid now. */
async function createPass(hostLogin: string, visitorName: string) {
  const callAsHost = await createApiCaller(hostLogin)
  const body = { ...VISIT_BODY, ...CURRENT_WINDOW, visitorName }
  return getPassPayload(await callAsHost(visitRoutes.createVisit, { body }))
}

const queryCameras = () => screen.container.queryAll(({ type }) => type === 'CameraView')

async function emitScans(data: string, frameCount = 1) {
  await waitFor(() => expect(queryCameras()).toHaveLength(1))
  const { onBarcodeScanned } = queryCameras()[0].props
  await act(() => {
    for (let frame = 0; frame < frameCount; frame++) onBarcodeScanned({ data })
  })
}

test('30 identical camera frames cause one request, one haptic and a lasting result', async () => {
  const runtime = await renderApp({ login: 'reception', path: '/scanner' })
  const payload = await createPass('member@ember.example', 'Ada Byron')
  const apiCall = jest.spyOn(runtime.api, 'call')

  await emitScans(payload, 30)
  await screen.findByText('Ada Byron')
  await act(() => Promise.allSettled(apiCall.mock.results.map(({ value }) => value)))

  expect(apiCall.mock.calls.filter(([route]) => route === visitRoutes.scanPass)).toHaveLength(1)
  expect(notificationAsync.mock.calls).toEqual([['success']])
  expect(screen.getByText('Arrived')).toBeOnTheScreen()
})

test('the scanner reads a second pass after a switch of tab', async () => {
  await renderApp({ login: 'secondReception', path: '/scanner' })
  await emitScans(await createPass('member@nord.example', 'Ben Okri'))
  await screen.findByText('Hana Novak has been told.')

  await act(() => navigationRef.navigate('Tabs', { screen: 'More' }))
  await act(() => navigationRef.goBack())
  await emitScans(await createPass('member@arc.example', 'Cy Twombly'))

  expect(await screen.findByText('Paul Richter has been told.')).toBeOnTheScreen()
})

test('the camera is unmounted while another screen covers the scanner', async () => {
  await renderApp({ login: 'secondFacilities', path: '/scanner' })
  await waitFor(() => expect(queryCameras()).toHaveLength(1))

  await act(() => navigationRef.navigate('WalkIn'))

  expect(queryCameras()).toHaveLength(0)
})
