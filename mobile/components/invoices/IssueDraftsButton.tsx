import type { Invoice } from '@oriel/contract/invoices/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Sheet } from '@/components/common/Sheet'
import { Text } from '@/components/common/Text'
import { useBillingMutation } from '@/hooks/invoiceBilling'
import { useFormatter } from '@/hooks/tower'
import { sumAmountCents } from '@/lib/invoiceTotals'
import { showSuccessToast } from '@/lib/toast'

import { IssueErrorCallout } from './IssueErrorCallout'

type Props = { drafts: Invoice[] }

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
      {issue.error && <IssueErrorCallout error={issue.error} onOpenForm={issue.reset} />}
    </Sheet>
  )
}

export function IssueDraftsButton({
  drafts,
  variant
}: Props & { variant?: 'primary' | 'secondary' }): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Button
        label={t('invoices.run.issue', { count: drafts.length })}
        icon="paper-plane-outline"
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <IssueSheet drafts={drafts} onClose={() => setIsOpen(false)} />}
    </>
  )
}
