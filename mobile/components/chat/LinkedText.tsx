import { Text } from '@/components/common/Text'
import { createLazyComponent } from '@/components/shell/createLazyComponent'

// Lazy, which keeps the link parser out of the browser's first script.
export const LinkedText = createLazyComponent(
  () => import('./TextWithLinks'),
  ({ text, color }) => <Text color={color}>{text}</Text>
)
