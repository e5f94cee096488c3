import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Field } from './Field'
import { Text } from './Text'

type Props = { value: string; onChange: (time: string) => void }
type CellsProps = {
  label: string
  options: string[]
  value: string
  onChange: (option: string) => void
}

const HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'))
const MINUTES = ['00', '15', '30', '45']

function Cells({ label, options, value, onChange }: CellsProps): ReactNode {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="-m-0.5 flex-row flex-wrap">
        {options.map((option) => (
          <Pressable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            className="h-11 grow basis-[16%] p-0.5 active:opacity-60">
            <View
              className={`flex-1 items-center justify-center rounded-xl ${option === value ? 'bg-ink' : 'bg-soft'}`}>
              <Text
                variant="strong"
                color={option === value ? 'on-ink' : 'text'}
                maxFontSizeMultiplier={1.4}>
                {option}
              </Text>
            </View>
          </Pressable>
        ))}
      </View>
    </Field>
  )
}

/** Picks an `HH:MM` time in quarter hours. */
export function TimeGrid({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  const [hour = '', minute = ''] = value.split(':')
  return (
    <>
      <Cells
        label={t('common.hour')}
        options={HOURS}
        value={hour}
        onChange={(next) => onChange(`${next}:${minute}`)}
      />
      <Cells
        label={t('common.minute')}
        options={MINUTES}
        value={minute}
        onChange={(next) => onChange(`${hour}:${next}`)}
      />
    </>
  )
}
