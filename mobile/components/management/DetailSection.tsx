import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'

type Props = {
  title: string
  details: [label: string, value: string | null][]
  onEdit?: () => void
}

export function DetailSection({ title, details, onEdit }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <Section title={title} action={onEdit && { label: t('common.edit'), onPress: onEdit }}>
      <Card className="!py-1">
        <RowGroup>
          {details.map(([label, value]) => (
            <View
              key={label}
              className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-0.5 py-3">
              <Text variant="small" color="muted" className="shrink">
                {label}
              </Text>
              <Text selectable color={value ? 'text' : 'muted'} className="shrink">
                {value || t('management.notSet')}
              </Text>
            </View>
          ))}
        </RowGroup>
      </Card>
    </Section>
  )
}
