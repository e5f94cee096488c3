import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Platform, View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Text } from '@/components/common/Text'
import { TextField } from '@/components/common/TextField'
import { useIsWideLayout } from '@/hooks/theme'

type Props = { onSubmit: (code: string) => void }

export function PassCodeForm({ onSubmit }: Props): ReactNode {
  const { t } = useTranslation()
  // On a phone or tablet, focusing the field would open a keyboard over the camera.
  const isDesktop = useIsWideLayout() && Platform.OS === 'web'
  const [text, setText] = useState('')

  function submitText(code: string): void {
    setText('')
    onSubmit(code)
    // A QR payload comes from a USB scanner, which needs the field's focus for the next pass.
    if (!isDesktop && !code.includes(':')) Keyboard.dismiss()
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row items-end gap-2.5">
        <View className="flex-1">
          <TextField
            label={t('visits.scanner.code')}
            icon="keypad-outline"
            value={text}
            onChangeText={setText}
            // A USB scanner types faster than React renders, so the state can lag behind the field.
            onSubmitEditing={({ nativeEvent }) => submitText(nativeEvent.text)}
            submitBehavior="submit"
            // react-native-web reads only this predecessor of `submitBehavior`.
            blurOnSubmit={false}
            autoFocus={isDesktop}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
          />
        </View>
        <Button
          label={t('visits.scanner.check')}
          disabled={text.trim() === ''}
          onPress={() => submitText(text)}
        />
      </View>
      <Text variant="small" color="muted">
        {t('visits.scanner.codeHint')}
      </Text>
    </View>
  )
}
