import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Callout } from '@/components/common/Callout'
import { Card } from '@/components/common/Card'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { useInvoiceDrafts } from '@/hooks/invoiceBilling'
import { useAppNavigation } from '@/hooks/navigation'
import { useRefundsDue } from '@/hooks/payments'

export function BillingShortcuts(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const draftCount = useInvoiceDrafts().data?.length ?? 0
  const hasRefundsDue = Boolean(useRefundsDue().data?.length)
  const shortcuts = [
    {
      screen: 'BillingRun',
      icon: 'calendar-outline',
      title: t('invoices.run.title'),
      detail: draftCount
        ? t('invoices.run.draftCount', { count: draftCount })
        : t('invoices.run.create')
    },
    {
      screen: 'BillingAccounts',
      icon: 'pricetags-outline',
      title: t('invoices.charges.title'),
      detail: t('invoices.billing.chargesHint')
    }
  ] as const
  return (
    <>
      <View className="flex-row gap-2.5">
        {shortcuts.map(({ screen, icon, title, detail }) => (
          <Card
            key={screen}
            variant="soft"
            className="flex-1 !p-3.5"
            onPress={() => navigation.navigate(screen)}>
            <Icon name={icon} />
            <Text variant="strong" className="mt-2">
              {title}
            </Text>
            <Text variant="small" color="muted">
              {detail}
            </Text>
          </Card>
        ))}
      </View>
      {hasRefundsDue && (
        <Callout
          icon="return-down-back-outline"
          text={t('invoices.billing.refundsDue')}
          action={{
            label: t('payments.refunds.title'),
            onPress: () => navigation.navigate('Refunds')
          }}
        />
      )}
    </>
  )
}
