import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useEffect, useState } from 'react'
import { BackHandler, Platform, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { KeyboardAwareScrollView } from '@/components/common/keyboard'
import { CodeForm } from '@/components/auth/CodeForm'
import { EmailForm } from '@/components/auth/EmailForm'
import { SignInHero } from '@/components/auth/SignInHero'
import { useIsWideLayout } from '@/hooks/theme'

// Keeps the submit button under the focused field above the keyboard too.
const KEYBOARD_CLEARANCE = 120

export function SignInScreen(): ReactNode {
  const isWide = useIsWideLayout()
  const [email, setEmail] = useState('')
  const [isCodeSent, setIsCodeSent] = useState(false)

  useEffect(() => {
    if (Platform.OS !== 'android' || !isCodeSent) return undefined
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsCodeSent(false)
      return true
    })
    return () => subscription.remove()
  }, [isCodeSent])

  function showCodeForm(recipient: string): void {
    setEmail(recipient)
    setIsCodeSent(true)
  }

  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}>
      <StatusBar style="light" />
      <View
        role="main"
        className={`grow ${isWide ? 'flex-row' : ''}`}
        style={{ paddingBottom: useSafeAreaInsets().bottom }}>
        <SignInHero />
        <View
          className={`items-center px-6 py-6 ${isWide ? 'flex-1 justify-center' : 'min-h-[420px]'}`}>
          <View className="w-full max-w-[400px]">
            {isCodeSent ? (
              <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
            ) : (
              <EmailForm initialEmail={email} onCodeSent={showCodeForm} />
            )}
          </View>
        </View>
      </View>
    </KeyboardAwareScrollView>
  )
}
