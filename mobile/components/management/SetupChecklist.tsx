import type { ReactNode } from 'react'

import { useIncompleteSetup } from '@/hooks/management'

import { SetupSteps } from './SetupSteps'

export function SetupChecklist(): ReactNode {
  const progress = useIncompleteSetup()
  return progress ? <SetupSteps progress={progress} /> : null
}
