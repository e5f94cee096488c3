import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from './Button'
import type { FieldProps } from './Field'
import { PickerField } from './PickerField'
import { Sheet } from './Sheet'
import { TimeGrid } from './TimeGrid'
import { TowerTimeNote } from './TowerTimeNote'

type Props = FieldProps & { value: string; onChange: (time: string) => void }

export function TimeField({ value, onChange, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const closeSheet = (): void => setIsOpen(false)
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="time-outline"
        valueText={value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={fieldProps.label}
          subtitle={value}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}>
          <TimeGrid value={value} onChange={onChange} />
          <TowerTimeNote />
        </Sheet>
      )}
    </>
  )
}
