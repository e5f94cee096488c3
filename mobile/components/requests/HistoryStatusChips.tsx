import { REQUEST_STATUSES, type RequestFilter } from '@oriel/contract/requests/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/common/Chip'
import { OptionSheet } from '@/components/common/OptionSheet'

type Props = { value: RequestFilter['status']; onChange: (status: RequestFilter['status']) => void }

/** Use inside a `ChipRow`. */
export function HistoryStatusChips({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const singleStatus = value === 'open' ? undefined : value
  return (
    <>
      <Chip label={t('common.all')} isSelected={!value} onPress={() => onChange(undefined)} />
      <Chip
        label={t('requests.status.open')}
        isSelected={value === 'open'}
        onPress={() => onChange('open')}
      />
      <Chip
        icon="options-outline"
        label={t(singleStatus ? `requests.status.${singleStatus}` : 'requests.statusFilter')}
        isSelected={singleStatus !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('requests.statusFilter')}
          options={REQUEST_STATUSES.map((status) => ({
            value: status,
            title: t(`requests.status.${status}`)
          }))}
          value={singleStatus}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
