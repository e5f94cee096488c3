import { screen, userEvent, waitFor, within } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { PALETTES } from '@/constants/theme'

import { renderApp } from '../renderApp'

test('a message to management is sent from My Office', async () => {
  // Both platforms can write to the same server.
  const body = `Hello from ${Platform.OS}`
  await renderApp({ login: 'admin@mosaic.example', path: '/office' })
  await screen.findByText('Rooftop garden')
  await userEvent.press(screen.getByRole('button', { name: 'Contact management' }))
  await userEvent.paste(await screen.findByLabelText('Message Management'), body)
  await userEvent.press(screen.getByRole('button', { name: 'Send' }))

  await waitFor(() => {
    const bubbles = screen.getAllByTestId('message-bubble').map((bubble) => within(bubble))
    const sentBubble = bubbles.find((bubble) => bubble.queryByText(body))
    expect(sentBubble.getByLabelText('Sent')).toBeOnTheScreen()
  })
})

test('token classes resolve to the dark palette after a change of appearance', async () => {
  await renderApp({ login: 'colleague', path: '/more' })
  const findButton = () => screen.findByRole('button', { name: 'Sign out' })
  expect(await findButton()).toHaveStyle({
    minHeight: 54,
    borderRadius: 16,
    backgroundColor: PALETTES.light.page
  })

  await userEvent.press(screen.getByText('Appearance'))
  await userEvent.press(await screen.findByText('Dark'))

  expect(await findButton()).toHaveStyle({ backgroundColor: PALETTES.dark.page })
})
