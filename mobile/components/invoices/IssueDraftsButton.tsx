import type { Invoice } from '@oriel/contract/invoices/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { Sheet } from '@/components/common/Sheet'
import { Text } from '@/components/common/Text'
import { useBillingMutation } from '@/hooks/invoiceBilling'
import { useFormatter } from '@/hooks/tower'
import { translateError } from '@/lib/i18n'
import { showSuccessToast } from '@/lib/toast'

type Props = { drafts: Invoice[] }

export function sumAmountCents(drafts: Invoice[]): number {
  return drafts.reduce((sum, { amountCents }) => sum + amountCents, 0)
}

function IssueSheet({ drafts, onClose }: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslation()
  const amount = useFormatter().formatMoney(sumAmountCents(drafts))
  const issue = useBillingMutation('issueDrafts', {
    onSuccess(_output, { body }) {
      onClose()
      showSuccessToast(t('invoices.run.issued', { count: body.ids.length }))
    },
    onError: () => true
  })
  const count = drafts.length
  return (
    <Sheet
      title={t('invoices.run.issueTitle', { count })}
      onClose={onClose}
      footer={
        <Button
          label={t('invoices.run.issue', { count })}
          isLoading={issue.isPending}
          onPress={() => issue.mutate({ body: { ids: drafts.map(({ id }) => id) } })}
        />
      }>
      <Text color="muted">{t('invoices.run.issueBody', { amount })}</Text>
      {issue.error && <Callout tone="bad" text={translateError(t, issue.error)} />}
    </Sheet>
  )
}

export function IssueDraftsButton({ drafts }: Props): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Button
        label={t('invoices.run.issue', { count: drafts.length })}
        icon="paper-plane-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <IssueSheet drafts={drafts} onClose={() => setIsOpen(false)} />}
    </>
  )
}
