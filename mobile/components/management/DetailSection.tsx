import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { ValueRow } from '@/components/common/ValueRow'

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
            <View key={label} className="py-3">
              <ValueRow label={label} value={value || t('management.notSet')} isMuted={!value} />
            </View>
          ))}
        </RowGroup>
      </Card>
    </Section>
  )
}
