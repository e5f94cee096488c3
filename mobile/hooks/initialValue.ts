import { useState } from 'react'

/** Returns the first `value` that was not undefined, for a default that must not follow a refetch. */
export function useInitialValue(value: string | undefined): string | undefined {
  const [initialValue, setInitialValue] = useState(value)
  if (initialValue === undefined && value !== undefined) setInitialValue(value)
  return initialValue
}
