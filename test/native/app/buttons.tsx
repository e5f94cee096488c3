import { render, screen, userEvent } from '@testing-library/react-native'

import { Button } from '@/components/common/Button'

test('a button ignores presses while it is loading, and accepts them afterwards', async () => {
  const onPress = jest.fn()
  await render(<Button label="Save" isLoading onPress={onPress} />)
  await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }))
  expect(onPress).not.toHaveBeenCalled()

  await screen.rerender(<Button label="Save" onPress={onPress} />)
  await userEvent.press(screen.getByRole('button', { name: 'Save' }))
  expect(onPress).toHaveBeenCalledTimes(1)
})
