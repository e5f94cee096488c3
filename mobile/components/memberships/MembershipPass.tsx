import type { OwnMembership } from '@oriel/contract/memberships/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CrossFade } from '@/components/common/CrossFade'
import { Icon } from '@/components/common/Icon'
import { QrCode } from '@/components/common/QrCode'
import { Text } from '@/components/common/Text'
import type { IconName } from '@/constants/icons'
import { useFormatter } from '@/hooks/tower'

import { MembershipCard } from './MembershipCard'

type Props = { membership: OwnMembership }

const NO_PASS_ICONS = {
  approval: 'hourglass-outline',
  payment: 'card-outline',
  requested: 'pause-outline',
  unpaid: 'alert-circle-outline',
  outdated: 'refresh-outline'
} satisfies Record<string, IconName>

function getNoPassReason(membership: OwnMembership): keyof typeof NO_PASS_ICONS {
  if (membership.status !== 'pending') return membership.pauseReason ?? 'outdated'
  return membership.billing === 'invoice' ? 'approval' : 'payment'
}

export function MembershipPass({ membership }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { status, pass } = membership
  // Offline, the cached membership can outlast its last active day.
  const isOutdated = Boolean(pass?.validThrough && pass.validThrough < formatter.today)
  const noPassReason = getNoPassReason(membership)

  return (
    <MembershipCard membership={membership} showsStatus={!isOutdated}>
      <CrossFade value={status}>
        {pass && !isOutdated ? (
          <View className="items-center">
            {/* The padding keeps the rounded corners outside the code's four-module margin. */}
            <View className="rounded-[20px] bg-on-hero p-1.5">
              <QrCode value={pass.code} label={t('memberships.pass.label')} size={174} />
            </View>
          </View>
        ) : (
          <View className="items-center gap-1 rounded-[20px] bg-hero-raised px-4 py-6">
            <Icon name={NO_PASS_ICONS[noPassReason]} size={30} color="on-hero" />
            <Text variant="strong" color="on-hero" className="pt-1 text-center">
              {t(`memberships.pass.${noPassReason}.title`)}
            </Text>
            <Text variant="small" color="on-hero" className="max-w-[280px] text-center">
              {t(`memberships.pass.${noPassReason}.body`)}
            </Text>
          </View>
        )}
      </CrossFade>
    </MembershipCard>
  )
}
