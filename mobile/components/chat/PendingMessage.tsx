import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/common/Text'
import { TextLink } from '@/components/common/TextLink'
import { useRuntime, useSubjectValue } from '@/hooks/runtime'
import { translateErrorCode } from '@/lib/i18n'
import type { OutboxEntry } from '@/lib/store/outboxSlice'

import { Bubble } from './Bubble'

type Props = { entry: OutboxEntry }

export function PendingMessage({ entry }: Props): ReactNode {
  const { t } = useTranslation()
  const { outbox } = useRuntime()
  const { clientId, body, card, photoId } = entry.frame
  const uploadedFraction = useSubjectValue(outbox.uploadProgress$, (progress) => progress[clientId])
  return (
    <View className="items-end gap-1 px-4 py-0.5">
      <Bubble
        isOutgoing
        body={body}
        card={card}
        photo={photoId ? { localId: photoId } : undefined}
        imageAspectRatio={entry.imageAspectRatio}
        at={entry.queuedAt}
        mark={entry.errorCode ? 'refused' : 'queued'}
      />
      {uploadedFraction !== undefined && (
        <Text role="status" variant="caption" color="muted">
          {t('chat.uploading', { percent: Math.round(uploadedFraction * 100) })}
        </Text>
      )}
      {entry.errorCode && (
        <View className="items-end gap-2 pb-3">
          <Text role="alert" variant="small" color="bad" className="text-right">
            {t('chat.refused', { reason: translateErrorCode(t, entry.errorCode) })}
          </Text>
          <View className="flex-row gap-5">
            <TextLink
              label={t('chat.discard')}
              color="bad"
              onPress={() => outbox.remove(clientId)}
            />
            <TextLink label={t('common.retry')} onPress={() => outbox.retry(clientId)} />
          </View>
        </View>
      )}
    </View>
  )
}
