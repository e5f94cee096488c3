import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/common/Text'
import type { FormattedChange } from '@/lib/audit/AuditFormatter'

type Props = { change: FormattedChange }

export function AuditChangeRow({ change: { name, from, to } }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="gap-0.5 py-3">
      <Text variant="small" color="muted">
        {name}
      </Text>
      <Text selectable variant="strong">
        {to ?? t('audit.values.removed')}
      </Text>
      {from !== null && (
        <Text selectable variant="small" color="muted">
          {t('audit.previousValue', { value: from })}
        </Text>
      )}
    </View>
  )
}
