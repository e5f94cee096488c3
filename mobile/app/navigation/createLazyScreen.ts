import type { ComponentType } from 'react'

import { createLazyComponent } from '@/components/shell/createLazyComponent'

import type { TabName } from './defineScreens'
import type { AppParamList, StackScreenName } from './screens'

/** A screen receives its route parameters as props. */
type ScreenComponents = Record<Exclude<TabName, 'Home'>, ComponentType> & {
  [Name in StackScreenName]: ComponentType<
    AppParamList[Name] extends undefined ? object : NonNullable<AppParamList[Name]>
  >
}

export function createLazyScreen(name: keyof ScreenComponents): ComponentType {
  return createLazyComponent(async () => {
    const components: ScreenComponents = await import('./screenComponents')
    return { default: components[name] as ComponentType }
  })
}
