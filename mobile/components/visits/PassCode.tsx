import { formatPassCode, getPassPayload } from '@oriel/contract/visits/passCodes'
import type { Visit } from '@oriel/contract/visits/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { QrCode } from '@/components/common/QrCode'
import { Text } from '@/components/common/Text'
import { useFormatter } from '@/hooks/tower'
import { useVisitStatus } from '@/hooks/visits/labels'

type Props = { visit: Visit }

/** The QR code while the visitor is expected, and afterwards why it no longer works. */
export function PassCode({ visit }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  if (useVisitStatus(visit) === 'expected') {
    return (
      <QrCode
        value={getPassPayload(visit)}
        label={t('visits.pass.qrCode')}
        caption={formatPassCode(visit.passCode)}
      />
    )
  }
  const { arrivedAt } = visit
  return (
    <View className="items-center gap-2 rounded-[20px] bg-hero-raised px-4 py-7">
      <Icon
        name={arrivedAt ? 'checkmark-circle-outline' : 'ban-outline'}
        size={44}
        color="on-hero"
      />
      <Text variant="bar" color="on-hero" className="text-center">
        {arrivedAt
          ? t('visits.pass.arrivedAt', { time: formatter.formatTime(arrivedAt) })
          : t('visits.errors.pass_revoked')}
      </Text>
    </View>
  )
}
