import { render, screen } from '@testing-library/react-native'
import { I18nextProvider } from 'react-i18next'
import { Platform } from 'react-native'

import { Sheet } from '@/components/common/Sheet'
import { i18n } from '@/lib/i18n'

const IS_IOS = Platform.OS === 'ios'

const wrapper = ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
const findSheet = (title: string) => screen.findByText(title, {}, { timeout: 30_000 })

test('a nested sheet is a second Modal on Android, and not on iOS', async () => {
  await render(
    <Sheet title="Outer" onClose={jest.fn()}>
      <Sheet title="Inner" onClose={jest.fn()} />
    </Sheet>,
    { wrapper }
  )
  await findSheet('Inner')

  expect(screen.container.queryAll(({ type }) => type === 'Modal')).toHaveLength(IS_IOS ? 1 : 2)
})

test('a sheet that replaces another is shown', async () => {
  await render(<Sheet key="first" title="First" onClose={jest.fn()} />, { wrapper })
  await findSheet('First')

  await screen.rerender(<Sheet key="second" title="Second" onClose={jest.fn()} />)

  expect(await findSheet('Second')).toBeOnTheScreen()
  expect(screen.queryByText('First')).toBeNull()
})
