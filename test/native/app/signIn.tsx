import { act, screen, userEvent } from '@testing-library/react-native'
import { getItemAsync } from 'expo-secure-store'
import { Linking } from 'react-native'

import { navigationRef } from '@/app/navigation/linking'

import { TEST_LOGINS } from '../../../dev/server/testLogins'
import { getSignInCode, renderApp } from '../renderApp'

/** Signs in through the form, and returns the name of the screen that follows. */
async function signInByCode() {
  await userEvent.paste(await screen.findByLabelText('Work e-mail'), TEST_LOGINS.colleague)
  await userEvent.press(screen.getByRole('button', { name: 'Send me a code' }))
  await userEvent.paste(
    await screen.findByLabelText('Six-digit code'),
    await getSignInCode(TEST_LOGINS.colleague)
  )
  await screen.findAllByText(/12A/)
  return navigationRef.getCurrentRoute().name
}

test('signing in by code keeps the refresh token in the secure store', async () => {
  await renderApp()

  expect(await signInByCode()).toBe('Home')
  expect(await getItemAsync('oriel.refreshToken')).toMatch(/^\w+\..+/)
})

test('a link that arrives while signed out opens after signing in', async () => {
  await renderApp()
  await screen.findByLabelText('Work e-mail')
  const [, handleLink] = Linking.addEventListener.mock.lastCall
  handleLink({ url: 'oriel:///office' })

  expect(await signInByCode()).toBe('MyOffice')
})

test('the launch link opens after the first sign-in only', async () => {
  const { session } = await renderApp({ path: '/office' })
  expect(await signInByCode()).toBe('MyOffice')

  await act(() => session.signOut())

  expect(await signInByCode()).toBe('Home')
})
