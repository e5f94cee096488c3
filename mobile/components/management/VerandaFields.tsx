import { MAX_VERANDAS_PER_UNIT, type UnitFields } from '@oriel/contract/management/schemas'
import { VERANDA_TYPES } from '@oriel/contract/office/schemas'
import type { ReactNode } from 'react'
import { useFieldArray } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { FormDecimalField } from '@/components/common/FormDecimalField'
import { FormHeading } from '@/components/common/FormScreen'
import { IconButton } from '@/components/common/IconButton'
import type { SchemaForm } from '@/hooks/forms'

type Props = { form: SchemaForm<UnitFields, UnitFields> }

const SUGGESTED_AREA_M2 = 10

export function VerandaFields({ form: { control } }: Props): ReactNode {
  const { t } = useTranslation()
  const { fields, append, remove } = useFieldArray({ control, name: 'verandas' })
  return (
    <>
      <FormHeading title={t('management.verandas.title')} />
      {fields.map(({ id, type }, index) => (
        <View key={id} className="flex-row gap-1.5">
          <View className="flex-1">
            <FormDecimalField
              control={control}
              name={`verandas.${index}.areaM2`}
              label={t(`management.verandas.area.${type}`)}
            />
          </View>
          <View className="pt-[29px]">
            <IconButton
              icon="trash-outline"
              color="muted"
              label={t('management.verandas.remove', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </View>
        </View>
      ))}
      <ChipRow wraps>
        {VERANDA_TYPES.map((type) => (
          <Chip
            key={type}
            icon="add"
            label={t(`management.verandas.types.${type}`)}
            disabled={fields.length >= MAX_VERANDAS_PER_UNIT}
            onPress={() => append({ type, areaM2: SUGGESTED_AREA_M2 })}
          />
        ))}
      </ChipRow>
    </>
  )
}
