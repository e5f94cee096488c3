import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/common/IconButton'
import { useMembershipReceipts } from '@/hooks/memberships'
import { useAppNavigation } from '@/hooks/navigation'

/** Shown once the tenant has a receipt, also after their membership has ended. */
export function ReceiptsButton(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  if (!useMembershipReceipts().data?.length) return null
  return (
    <IconButton
      icon="receipt-outline"
      label={t('memberships.receipts.title')}
      onPress={() => navigation.navigate('MembershipReceipts')}
    />
  )
}
