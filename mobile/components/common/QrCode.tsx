import type { ReactNode } from 'react'
import { View } from 'react-native'

import { createLazyComponent } from '@/components/shell/createLazyComponent'
import { PALETTES } from '@/constants/theme'

import { Text } from './Text'

type Props = {
  value: string
  label: string
  /** The side of the code without its margin. */
  size?: number
  /** A code that can be typed instead, shown under the QR code. */
  caption?: string
}

// The encoder stays out of the browser's first script.
const QrCodeSvg = createLazyComponent(() => import('react-native-qrcode-svg'))

// Four modules of a version 3 code, which has 29. Longer payloads have smaller modules.
const MARGIN_RATIO = 4 / 29
// A pass has 37 modules, so each is a whole number of points and no seam shows between rows.
const DEFAULT_SIZE = 185

/** Dark on white in both themes, because scanners need that contrast. */
export function QrCode({ value, label, size = DEFAULT_SIZE, caption }: Props): ReactNode {
  const { page, text } = PALETTES.light
  return (
    <View className="self-center rounded-[20px]" style={{ backgroundColor: page }}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={{ padding: Math.ceil(size * MARGIN_RATIO) }}>
        <View style={{ width: size, height: size }}>
          <QrCodeSvg value={value} size={size} color={text} backgroundColor={page} />
        </View>
      </View>
      {caption ? (
        <Text
          selectable
          variant="bar"
          maxFontSizeMultiplier={1.4}
          className="-mt-1 pb-4 text-center"
          style={{ color: text, letterSpacing: 3 }}>
          {caption}
        </Text>
      ) : null}
    </View>
  )
}
