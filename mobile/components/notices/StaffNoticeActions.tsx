import type { Notice } from '@oriel/contract/notices/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { ButtonRow } from '@/components/common/ButtonRow'
import { useRecipientsLabel, useSelectedUnits } from '@/hooks/office'

import { NoticeUpdateSheet } from './NoticeUpdateSheet'
import { ResolveNoticeSheet } from './ResolveNoticeSheet'

type Props = { notice: Notice }

export function StaffNoticeActions({ notice }: Props): ReactNode {
  const { t } = useTranslation()
  const [openSheet, setOpenSheet] = useState<'update' | 'resolve'>()
  const units = useSelectedUnits(notice.units.map(({ id }) => id))
  const sheetProps = {
    notice,
    recipientsLabel: useRecipientsLabel(notice.scope === 'tower' ? 'tower' : units),
    onClose: () => setOpenSheet(undefined)
  }
  return (
    <>
      <ButtonRow>
        <Button
          label={t('notices.update.action')}
          variant="secondary"
          onPress={() => setOpenSheet('update')}
        />
        <Button
          label={t(`notices.resolve.actions.${notice.kind}`)}
          onPress={() => setOpenSheet('resolve')}
        />
      </ButtonRow>
      {openSheet === 'update' && <NoticeUpdateSheet {...sheetProps} />}
      {openSheet === 'resolve' && <ResolveNoticeSheet {...sheetProps} />}
    </>
  )
}
