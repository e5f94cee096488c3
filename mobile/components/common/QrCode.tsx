import type { ReactNode } from 'react'
import { View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'

import { PALETTES } from '@/constants/theme'

type Props = { value: string; label: string; size?: number }

// Four modules of a version 3 code, which has 29. Longer payloads have smaller modules.
const MARGIN_RATIO = 4 / 29

/** Dark on white in both themes, because scanners need that contrast. */
export function QrCode({ value, label, size = 184 }: Props): ReactNode {
  const { page, text } = PALETTES.light
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center rounded-[20px]"
      style={{ backgroundColor: page, padding: Math.ceil(size * MARGIN_RATIO) }}>
      <QRCode value={value} size={size} color={text} backgroundColor={page} />
    </View>
  )
}
