import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/common/IconButton'
import { PersonPickerSheet } from '@/components/common/PersonPickerSheet'
import { useOpenConversation } from '@/hooks/chat/conversations'
import { useInboxMutation } from '@/hooks/chat/inbox'

export function StartConversationButton(): ReactNode {
  const { t } = useTranslation()
  const openConversation = useOpenConversation()
  const [isOpen, setIsOpen] = useState(false)
  const start = useInboxMutation('startConversation', {
    onSuccess(conversation) {
      setIsOpen(false)
      openConversation(conversation)
    }
  })
  return (
    <>
      <IconButton icon="create-outline" label={t('inbox.start')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PersonPickerSheet
          title={t('inbox.start')}
          filter={{ group: 'tenants' }}
          onSelect={({ id }) => start.mutate({ body: { userId: id } })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
