import type { Message } from '@oriel/contract/chat/schemas'
import { setStringAsync } from 'expo-clipboard'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ListRow } from '@/components/common/ListRow'
import { Sheet } from '@/components/common/Sheet'
import { useFormatter } from '@/hooks/tower'
import { showSuccessToast } from '@/lib/toast'

/** Returns further rows for the sheet. */
export type RenderMessageActions = (message: Message, closeSheet: () => void) => ReactNode

type Props = { message: Message; renderActions?: RenderMessageActions; onClose: () => void }

export function MessageActionsSheet({ message, renderActions, onClose }: Props): ReactNode {
  const { t } = useTranslation()

  async function copyBody(): Promise<void> {
    const isCopied = await setStringAsync(message.body)
    onClose()
    if (isCopied) showSuccessToast(t('common.copied'))
  }

  return (
    <Sheet
      title={message.senderName}
      subtitle={useFormatter().formatDateTime(message.at)}
      onClose={onClose}>
      <View>
        {message.body !== '' && (
          <ListRow icon="copy-outline" title={t('chat.copy')} onPress={() => void copyBody()} />
        )}
        {renderActions?.(message, onClose)}
      </View>
    </Sheet>
  )
}
