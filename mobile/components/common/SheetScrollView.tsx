import {
  type ComponentRef,
  type ReactNode,
  type RefObject,
  useEffect,
  useRef,
  useState
} from 'react'
import { Keyboard, Platform, ScrollView, TextInput, View } from 'react-native'

type Props = { children: ReactNode }

// Leaves room for the hint or the error under the focused input.
const INPUT_CLEARANCE = 32

/** A sheet shrinks above the keyboard. This scrolls the focused input into the remaining height. */
export function SheetScrollView({ children }: Props): ReactNode {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null)
  const content = useRef<ComponentRef<typeof View>>(null)
  const viewportHeight = useRef(0)
  const contentHeight = useRef(0)
  const scrollOffset = useRef(0)
  const [overflows, setOverflows] = useState(false)

  function updateHeight(heightRef: RefObject<number>, height: number): void {
    heightRef.current = height
    setOverflows(viewportHeight.current > 0 && contentHeight.current > viewportHeight.current + 1)
  }

  useEffect(() => {
    function revealInput(_left: number, top: number, _width: number, height: number): void {
      const minOffset = Math.min(top, top + height + INPUT_CLEARANCE - viewportHeight.current)
      if (minOffset > scrollOffset.current) scrollView.current?.scrollTo({ y: minOffset })
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return
      // The measurement fails for an input of another sheet, which needs no scrolling here.
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, revealInput)
    })
    return () => subscription.remove()
  }, [])

  return (
    <ScrollView
      ref={scrollView}
      className={`grow-0 border-b ${overflows ? 'border-line' : 'border-page'}`}
      // In the browser, a region without controls must be focusable to scroll by keyboard.
      tabIndex={Platform.OS === 'web' && overflows ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => updateHeight(viewportHeight, nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => updateHeight(contentHeight, height)}
      onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}>
      <View ref={content} className="gap-4 px-5 pb-3">
        {children}
      </View>
    </ScrollView>
  )
}
