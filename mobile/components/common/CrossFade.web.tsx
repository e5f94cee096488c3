import { type ReactNode, useState } from 'react'

type Props = { value: string; children: ReactNode }

/** Uses a CSS animation (web.css), which keeps Reanimated out of the browser's first script. */
export function CrossFade({ value, children }: Props): ReactNode {
  const [shown, setShown] = useState({ value, hasChanged: false })
  if (shown.value !== value) setShown({ value, hasChanged: true })
  return (
    <div key={value} className={shown.hasChanged ? 'cross-fade' : undefined}>
      {children}
    </div>
  )
}
