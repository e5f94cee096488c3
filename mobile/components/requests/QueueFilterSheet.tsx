import { isOpenStatus, REQUEST_DESKS } from '@oriel/contract/requests/rules'
import {
  type QueueFilter,
  REQUEST_STATUSES,
  REQUEST_TYPES,
  type RequestStatus
} from '@oriel/contract/requests/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { Field } from '@/components/common/Field'
import { Sheet } from '@/components/common/Sheet'

type Props = { filter: QueueFilter; onChange: (filter: QueueFilter) => void; onClose: () => void }

type FilterFieldProps<Value> = {
  label: string
  options: readonly Value[]
  getOptionLabel: (option: Value) => string
  value: Value | undefined
  onChange: (value: Value | undefined) => void
}

const DESK_OPTIONS = [...new Set(Object.values(REQUEST_DESKS))]

function FilterField<Value extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onChange
}: FilterFieldProps<Value>): ReactNode {
  const { t } = useTranslation()
  return (
    <Field label={label}>
      <ChipRow wraps>
        <Chip label={t('common.all')} isSelected={!value} onPress={() => onChange(undefined)} />
        {options.map((option) => (
          <Chip
            key={option}
            label={getOptionLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipRow>
    </Field>
  )
}

export function QueueFilterSheet({ filter, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation()

  /** Also switches to a view that contains `status`. */
  function changeStatus(status: RequestStatus | undefined): void {
    let { view } = filter
    if (status && !isOpenStatus(status)) view = 'closed'
    else if (status && view === 'closed') view = 'open'
    onChange({ ...filter, status, view })
  }

  return (
    <Sheet
      title={t('requests.queue.filter')}
      onClose={onClose}
      footer={<Button label={t('requests.queue.apply')} onPress={onClose} />}>
      <FilterField
        label={t('requests.queue.desk')}
        options={DESK_OPTIONS}
        getOptionLabel={(desk) => t(`common.desks.${desk}`)}
        value={filter.desk}
        onChange={(desk) => onChange({ ...filter, desk, type: undefined })}
      />
      <FilterField
        label={t('requests.form.type')}
        options={REQUEST_TYPES.filter(
          (type) => !filter.desk || REQUEST_DESKS[type] === filter.desk
        )}
        getOptionLabel={(type) => t(`requests.types.${type}.name`)}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
      <FilterField
        label={t('requests.statusFilter')}
        options={REQUEST_STATUSES}
        getOptionLabel={(status) => t(`requests.status.${status}`)}
        value={filter.status}
        onChange={changeStatus}
      />
    </Sheet>
  )
}
