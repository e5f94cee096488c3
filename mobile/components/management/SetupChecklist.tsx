import type { ReactNode } from 'react'

import { createLazyComponent } from '@/components/shell/createLazyComponent'
import { useIncompleteSetup } from '@/hooks/management'

// Shown only while a tower is being opened, so it stays out of the browser's first script.
const SetupSteps = createLazyComponent(() => import('./SetupSteps'))

export function SetupChecklist(): ReactNode {
  const progress = useIncompleteSetup()
  return progress ? <SetupSteps progress={progress} /> : null
}
