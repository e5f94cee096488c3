import type { ReactNode } from 'react'
import { Linking } from 'react-native'

import { Text } from '@/components/common/Text'
import type { ColorToken } from '@/constants/theme'
import { splitLinks } from '@/lib/chat/splitLinks'
import { showErrorToast } from '@/lib/toast'

type Props = { text: string; color?: ColorToken }

export default function TextWithLinks({ text, color }: Props): ReactNode {
  return (
    <Text color={color}>
      {splitLinks(text).map(({ text: segment, href }, index) =>
        href ? (
          <Text
            key={index}
            role="link"
            color={color}
            className="underline"
            onPress={() => void Linking.openURL(href).catch(showErrorToast)}>
            {segment}
          </Text>
        ) : (
          segment
        )
      )}
    </Text>
  )
}
