import { screen } from '@testing-library/react-native'

import { navigationRef } from '@/app/navigation/linking'
import { SCREENS } from '@/app/navigation/screens'
import { TABS } from '@/app/navigation/tabs'

import { scenarios } from '../../screens/scenarios'
import { renderApp, resumeSharedSession } from '../renderApp'

const renderedScreenNames = new Set()

test.each(scenarios.filter(({ interact }) => !interact))('$name renders', async (scenario) => {
  await renderApp({ ...scenario, signIn: resumeSharedSession })

  expect(await screen.findAllByText(scenario.text, { exact: false })).not.toHaveLength(0)
  if (scenario.login) renderedScreenNames.add(navigationRef.getCurrentRoute().name)
})

test('every screen was rendered by a scenario', () => {
  const screenNames = [...TABS.map(({ name }) => name), ...Object.keys(SCREENS)]
  expect(screenNames.filter((name) => !renderedScreenNames.has(name))).toEqual([])
})
