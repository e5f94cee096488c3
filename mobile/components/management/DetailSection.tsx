import type { ComponentProps, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { ValueRow } from '@/components/common/ValueRow'
import { useIsWideLayout } from '@/hooks/theme'

type Props = {
  title: string
  details: [label: string, value: string | null][]
  onEdit?: () => void
}

function StackedValue({ label, value, isMuted }: ComponentProps<typeof ValueRow>): ReactNode {
  return (
    <View accessible>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text selectable color={isMuted ? 'muted' : 'text'}>
        {value}
      </Text>
    </View>
  )
}

export function DetailSection({ title, details, onEdit }: Props): ReactNode {
  const { t } = useTranslation()
  // On a phone, an address or an IBAN does not fit beside its label.
  const Row = useIsWideLayout() ? ValueRow : StackedValue
  return (
    <Section title={title} action={onEdit && { label: t('common.edit'), onPress: onEdit }}>
      <Card className="!py-1">
        <RowGroup>
          {details.map(([label, value]) => (
            <View key={label} className="py-3">
              <Row label={label} value={value || t('management.notSet')} isMuted={!value} />
            </View>
          ))}
        </RowGroup>
      </Card>
    </Section>
  )
}
