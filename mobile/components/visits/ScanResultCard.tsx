import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, ActivityIndicator, View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { TONE_STYLES } from '@/constants/theme'
import { usePalette } from '@/hooks/theme'
import { playHaptic } from '@/lib/device/haptics'

const TONE_ICONS = { good: 'checkmark', warn: 'alert', bad: 'close' } as const

export type ScanResultRow = { label: string; value: string }

type Props = {
  tone: keyof typeof TONE_ICONS
  /** The verdict, such as "Pass revoked". */
  title: string
  /** One sentence on why, or on what to do next. */
  detail?: string
  /** The holder of the scanned code. */
  person?: { name: string; company?: string }
  rows?: ScanResultRow[]
  /** Further buttons, above "Scan next". */
  children?: ReactNode
  onDone: () => void
}

/** Replaces the result while the server checks a code. */
export function ScanPendingCard(): ReactNode {
  const { t } = useTranslation()
  return (
    <View role="status" className="min-h-56 items-center justify-center gap-3 rounded-3xl bg-soft">
      <ActivityIndicator aria-hidden size="large" color={usePalette().muted} />
      <Text variant="strong" color="muted">
        {t('visits.scanner.checking')}
      </Text>
    </View>
  )
}

/** The scanner's verdict. Plays one haptic and announces `title` when it appears. */
export function ScanResultCard({
  tone,
  title,
  detail,
  person,
  rows = [],
  children,
  onDone
}: Props): ReactNode {
  const { t } = useTranslation()
  const { background, solid, color } = TONE_STYLES[tone]
  useEffect(() => {
    playHaptic(tone === 'good' ? 'success' : 'error')
    AccessibilityInfo.announceForAccessibility(title)
  }, [tone, title])

  return (
    <View className="gap-2">
      <View role="alert" className={`mb-1 rounded-3xl p-2 ${background}`}>
        <View className="items-center gap-1 px-3 py-5">
          <View className={`mb-2 h-16 w-16 items-center justify-center rounded-full ${solid}`}>
            <Icon name={TONE_ICONS[tone]} size={38} color="page" />
          </View>
          <Text variant="title" color={color} maxFontSizeMultiplier={1.4} className="text-center">
            {title}
          </Text>
          {detail ? (
            <Text color={color} className="text-center">
              {detail}
            </Text>
          ) : null}
        </View>
        {person && (
          <View className="gap-2.5 rounded-[18px] bg-page p-4">
            <View>
              <Text variant="heading">{person.name}</Text>
              {person.company ? <Text color="muted">{person.company}</Text> : null}
            </View>
            {rows.map(({ label, value }) => (
              <View key={label} className="flex-row gap-4 border-t border-line pt-2.5">
                <Text color="muted">{label}</Text>
                <Text variant="strong" className="flex-1 text-right">
                  {value}
                </Text>
              </View>
            ))}
          </View>
        )}
      </View>
      {children}
      <Button icon="scan-outline" label={t('visits.scanner.next')} onPress={onDone} />
    </View>
  )
}
