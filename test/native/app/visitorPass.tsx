import { act, screen, userEvent } from '@testing-library/react-native'
import { Share } from 'react-native'

import { renderApp } from '../renderApp'

test('the share sheet opens with the link once a new pass has appeared', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  await renderApp({ login: 'member@sable.example', path: '/visitors/invite' })
  await userEvent.paste(await screen.findByLabelText("Visitor's name"), 'Ada Byron')
  await userEvent.press(screen.getByRole('button', { name: 'Create pass' }))
  await screen.findByLabelText('QR code of the pass')

  const nativeScreens = screen.container.queryAll(({ props }) => props.onAppear !== undefined)
  await act(() => nativeScreens.at(-1).props.onAppear())

  expect(share.mock.calls).toMatchObject([
    [{ message: expect.stringMatching(/\/pass\/[\da-f]{32}$/) }, {}]
  ])
})
