import { membershipRoutes } from '@oriel/contract/memberships/routes'
import type { OwnMembership } from '@oriel/contract/memberships/schemas'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/lib/toast'

import { type CardPayment, useCardPayment } from './cardPayment'
import { useAppNavigation } from './navigation'
import { useRuntime } from './runtime'

/** After a payment the member stays with their pass, and a toast offers the receipt. */
export function useMembershipCardPayment(membership?: OwnMembership | null): CardPayment {
  const { t } = useTranslation()
  const { api } = useRuntime()
  const navigation = useAppNavigation()
  return useCardPayment({
    latestPayment: membership?.latestPayment,
    startPayment: () => api.call(membershipRoutes.payMembership, {}),
    onPaid: ({ id }) =>
      showToast({
        icon: 'checkmark-circle-outline',
        title: t('payments.receipt.headings.captured'),
        action: {
          label: t('payments.receipt.title'),
          onPress: () => navigation.navigate('Receipt', { paymentId: id })
        }
      })
  })
}
