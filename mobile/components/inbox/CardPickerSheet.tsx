import type { Card, InboxDetails } from '@oriel/contract/chat/schemas'
import { coversUnit } from '@oriel/contract/notices/rules'
import type { Unit } from '@oriel/contract/office/schemas'
import type { Desk } from '@oriel/contract/roles'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { QueryView } from '@/components/common/QueryView'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { Sheet } from '@/components/common/Sheet'
import { Skeleton } from '@/components/common/Skeleton'
import { NoticeRow } from '@/components/notices/NoticeRow'
import { useInvoices } from '@/hooks/invoices'
import { sortByUrgency, useNotices } from '@/hooks/notices'
import { useUnits } from '@/hooks/office'
import { useFormatter } from '@/hooks/tower'
import { formatMonth, getInvoiceTitle } from '@/lib/invoiceText'
import { getFirstName, joinDetails } from '@/lib/text'

type SelectionProps = { onSelect: (card: Card) => void }
type Props = SelectionProps & { desk: Desk; inbox: InboxDetails; onClose: () => void }

function OptionSection({ title, children }: { title: string; children: ReactNode[] }): ReactNode {
  if (children.length === 0) return null
  return (
    <Section title={title}>
      <RowGroup>{children}</RowGroup>
    </Section>
  )
}

function UnitOptions({ units, onSelect }: SelectionProps & { units: Unit[] }): ReactNode {
  const { t } = useTranslation()
  return (
    <OptionSection title={t('office.units')}>
      {units.map(({ id, unitNumber, status, statusNote }) => (
        <ListRow
          key={id}
          icon="business-outline"
          title={t('office.unit', { number: unitNumber })}
          subtitle={joinDetails(t(`office.status.${status}`), statusNote)}
          onPress={() => onSelect({ type: 'unit', id })}
        />
      ))}
    </OptionSection>
  )
}

function NoticeOptions({ units, onSelect }: SelectionProps & { units: Unit[] }): ReactNode {
  const { t } = useTranslation()
  return (
    <QueryView query={useNotices('current')} skeleton={<Skeleton rowCount={2} />}>
      {(notices) => (
        <OptionSection title={t('notices.title')}>
          {sortByUrgency(notices)
            .filter(
              (notice) => notice.scope === 'tower' || units.some(({ id }) => coversUnit(notice, id))
            )
            .map((notice) => (
              <NoticeRow
                key={notice.id}
                notice={notice}
                onPress={() => onSelect({ type: 'notice', id: notice.id })}
              />
            ))}
        </OptionSection>
      )}
    </QueryView>
  )
}

function InvoiceOptions({
  companyId,
  onSelect
}: SelectionProps & { companyId: string }): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  return (
    <QueryView query={useInvoices({ view: 'all', companyId })} skeleton={<Skeleton rowCount={2} />}>
      {(invoices) => (
        <OptionSection title={t('invoices.title')}>
          {invoices.map((invoice) => (
            <ListRow
              key={invoice.id}
              icon="document-text-outline"
              title={getInvoiceTitle(t, invoice)}
              subtitle={joinDetails(
                t(`invoices.status.${invoice.status}`),
                formatMonth(formatter, invoice.periodStart),
                formatter.formatMoney(invoice.amountCents)
              )}
              onPress={() => onSelect({ type: 'invoice', id: invoice.id })}
            />
          ))}
        </OptionSection>
      )}
    </QueryView>
  )
}

/** Offers the cards that the conversation's tenant can open. The server refuses any other. */
export function CardPickerSheet({ desk, inbox, onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  // The other desks read their conversations too, and have no access to invoices.
  const offersInvoices = desk === 'management' && inbox.userRole === 'admin'
  return (
    <Sheet
      title={t('inbox.cards.title')}
      subtitle={t('inbox.cards.subtitle', { name: getFirstName(inbox.userName) })}
      onClose={onClose}>
      <QueryView query={useUnits()}>
        {(allUnits) => {
          const units = allUnits.filter(({ companyId }) => companyId === inbox.companyId)
          return (
            <>
              <UnitOptions units={units} onSelect={onSelect} />
              <NoticeOptions units={units} onSelect={onSelect} />
            </>
          )
        }}
      </QueryView>
      {offersInvoices && <InvoiceOptions companyId={inbox.companyId} onSelect={onSelect} />}
    </Sheet>
  )
}
