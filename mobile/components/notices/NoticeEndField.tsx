import type { NoticeKind } from '@oriel/contract/notices/schemas'
import type { ReactNode } from 'react'
import type { Control, FieldValues, Path } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FormDateTimeField } from '@/components/common/FormDateTimeField'

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>
  name: Path<Values>
  kind: NoticeKind
}

/** "Show until" for an announcement, which closes by itself, and otherwise "Expected end". */
export function NoticeEndField<Values extends FieldValues, Output>({
  kind,
  ...fieldProps
}: Props<Values, Output>): ReactNode {
  const { t } = useTranslation()
  const isAnnouncement = kind === 'announcement'
  return (
    <FormDateTimeField
      {...fieldProps}
      label={t(isAnnouncement ? 'notices.form.showUntil' : 'office.sheet.expectedEnd')}
      emptyLabel={t(isAnnouncement ? 'notices.form.noEnd' : 'office.sheet.noEnd')}
    />
  )
}
