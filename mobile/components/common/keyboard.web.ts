// A browser moves the page for its keyboard by itself, so plain views do the same job there.
export { Fragment as KeyboardProvider } from 'react'
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView
} from 'react-native'
