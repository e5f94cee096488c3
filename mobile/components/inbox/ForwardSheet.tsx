import type { Conversation } from '@oriel/contract/chat/schemas'
import { type Desk, DESKS } from '@oriel/contract/roles'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { Field } from '@/components/common/Field'
import { OptionRow } from '@/components/common/OptionRow'
import { QueryView } from '@/components/common/QueryView'
import { RowGroup } from '@/components/common/RowGroup'
import { Sheet } from '@/components/common/Sheet'
import { DESK_ICONS } from '@/constants/icons'
import { useInboxMutation } from '@/hooks/chat/inbox'
import { useMessageWindow } from '@/hooks/chat/messages'
import { useFormatter } from '@/hooks/tower'
import { joinDetails } from '@/lib/text'
import { showSuccessToast } from '@/lib/toast'
import { toggleValues } from '@/lib/toggleValues'

type Props = { conversation: Conversation; firstSeq: number; onClose: () => void }

/** How many messages before and after the first one are offered with it. */
const NEIGHBOUR_COUNT = 5

export function ForwardSheet({ conversation, firstSeq, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const [desk, setDesk] = useState<Desk>()
  const [seqs, setSeqs] = useState([firstSeq])
  const forwarding = useInboxMutation('forwardMessages', {
    onSuccess(_output, { body }) {
      onClose()
      showSuccessToast(t('inbox.forward.done', { desk: t(`common.desks.${body.desk}`) }))
    }
  })

  return (
    <Sheet
      title={t('inbox.forward.title')}
      subtitle={t('inbox.forward.subtitle')}
      onClose={onClose}
      footer={
        <Button
          label={
            desk ? t('inbox.forward.submit', { count: seqs.length }) : t('inbox.forward.chooseDesk')
          }
          disabled={!desk || seqs.length === 0}
          isLoading={forwarding.isPending}
          onPress={() =>
            desk && forwarding.mutate({ params: { id: conversation.id }, body: { desk, seqs } })
          }
        />
      }>
      <Field label={t('inbox.forward.desk')}>
        <ChipRow wraps>
          {DESKS.filter((option) => option !== conversation.desk).map((option) => (
            <Chip
              key={option}
              icon={DESK_ICONS[option]}
              label={t(`common.desks.${option}`)}
              isSelected={option === desk}
              onPress={() => setDesk(option)}
            />
          ))}
        </ChipRow>
      </Field>
      <QueryView query={useMessageWindow(conversation, firstSeq).query}>
        {(messages) => (
          <RowGroup>
            {messages
              .filter(({ seq }) => Math.abs(seq - firstSeq) <= NEIGHBOUR_COUNT)
              .map(({ seq, body, imageUrl, senderName, at }) => (
                <OptionRow
                  key={seq}
                  role="checkbox"
                  title={body || t(imageUrl ? 'common.photo.label' : 'chat.preview.card')}
                  subtitle={joinDetails(senderName, formatter.formatTimestamp(at))}
                  isSelected={seqs.includes(seq)}
                  onPress={() => setSeqs(toggleValues(seqs, [seq]))}
                />
              ))}
          </RowGroup>
        )}
      </QueryView>
    </Sheet>
  )
}
