import { NOTICE_KINDS, type NoticeKind } from '@oriel/contract/notices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { IconTile } from '@/components/common/IconTile'
import { Text } from '@/components/common/Text'
import { NOTICE_KIND_ICONS, NOTICE_TONES } from '@/constants/notices'

type Props = { value: NoticeKind; onChange: (kind: NoticeKind) => void }

export function NoticeKindPicker({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <View
      role="radiogroup"
      aria-label={t('notices.form.kind')}
      className="flex-row flex-wrap gap-1.5">
      {NOTICE_KINDS.map((kind) => (
        <Pressable
          key={kind}
          role="radio"
          aria-checked={kind === value}
          onPress={() => onChange(kind)}
          className={`min-w-[26%] grow items-center gap-1.5 rounded-2xl active:opacity-70 ${kind === value ? 'border-2 border-ink px-px py-[11px]' : 'border border-line px-0.5 py-3'}`}>
          <IconTile icon={NOTICE_KIND_ICONS[kind]} tone={NOTICE_TONES[kind].upcoming} />
          <Text variant="tag">{t(`notices.kinds.${kind}`)}</Text>
        </Pressable>
      ))}
    </View>
  )
}
