import { chatScenarios } from './areas/chat'
import { coreScenarios } from './areas/core'
import { officeScenarios } from './areas/office'

export const scenarios = [...coreScenarios, ...officeScenarios, ...chatScenarios]
