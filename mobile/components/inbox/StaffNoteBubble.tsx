import type { StaffNote } from '@oriel/contract/chat/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { LinkedText } from '@/components/chat/LinkedText'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { useFormatter } from '@/hooks/tower'
import { getFirstName, joinDetails } from '@/lib/text'

type Props = { note: StaffNote }

export function StaffNoteBubble({ note }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="items-end px-4 pt-2">
      <View className="max-w-[82%] gap-0.5 rounded-[18px] rounded-br bg-warn-soft px-3 pb-1.5 pt-2.5">
        <View className="flex-row items-center gap-1.5">
          <Icon name="lock-closed" size={12} color="warn" />
          <Text variant="tag" color="warn" className="shrink">
            {joinDetails(t('inbox.notes.label'), getFirstName(note.authorName))}
          </Text>
        </View>
        <LinkedText text={note.body} color="warn" />
        <Text variant="caption" color="warn" className="self-end">
          {useFormatter().formatTime(note.at)}
        </Text>
      </View>
    </View>
  )
}
