import type { OwnMembership } from '@oriel/contract/memberships/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { CrossFade } from '@/components/common/CrossFade'
import { Icon } from '@/components/common/Icon'
import { QrCode } from '@/components/common/QrCode'
import { Text } from '@/components/common/Text'
import type { IconName } from '@/constants/icons'
import { useFormatter, useTower } from '@/hooks/tower'

import { MembershipStatusBadge } from './MembershipStatusBadge'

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
  const tower = useTower()
  const { status, pass, userName, companyName, planName, startDate, monthlyCents } = membership
  // Offline, the cached membership can outlast its last active day.
  const isOutdated = Boolean(pass?.validThrough && pass.validThrough < formatter.today)
  const noPassReason = getNoPassReason(membership)
  const facts = [
    { label: t('memberships.plan'), value: planName },
    {
      label: t(startDate ? 'memberships.memberSince' : 'memberships.review.requestedAt'),
      value: formatter.formatFullDate(startDate ?? formatter.getDate(membership.requestedAt))
    },
    { label: t('memberships.perMonth'), value: formatter.formatMoney(monthlyCents) },
    { label: t('memberships.paidBy'), value: t(`memberships.billing.${membership.billing}`) }
  ]

  return (
    <Card variant="hero" className="gap-4">
      <View className="gap-0.5">
        <View className="min-h-6 flex-row items-center justify-between gap-3">
          <Text variant="small" color="on-hero-muted" numberOfLines={1} className="flex-1">
            {tower.name}
          </Text>
          <View aria-live="polite">{!isOutdated && <MembershipStatusBadge status={status} />}</View>
        </View>
        <Text variant="title" color="on-hero" maxFontSizeMultiplier={1.4}>
          {userName}
        </Text>
        <Text color="on-hero-muted">{companyName}</Text>
      </View>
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
      <View className="flex-row flex-wrap gap-y-3 border-t border-hero-raised pt-4">
        {facts.map(({ label, value }) => (
          <View key={label} accessible className="w-1/2 pr-1">
            <Text variant="caption" color="on-hero-muted">
              {label}
            </Text>
            <Text variant="label" color="on-hero">
              {value}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  )
}
