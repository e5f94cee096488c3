import type { Notice } from '@oriel/contract/notices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { CrossFade } from '@/components/common/CrossFade'
import { StatusBadge } from '@/components/common/StatusBadge'
import { Text } from '@/components/common/Text'
import { HeroStrip } from '@/components/office/HeroStrip'
import { TowerDrawing } from '@/components/office/TowerDrawing'
import { TONE_STYLES } from '@/constants/theme'
import { useNoticeDescription } from '@/hooks/noticeDescription'
import { useSelectedUnits } from '@/hooks/office'
import { useTower } from '@/hooks/tower'
import { getLevels } from '@/lib/office/units'
import { joinDetails } from '@/lib/text'

type Props = { notice: Notice }

/** The notice's title and status, beside the tower with the affected floors lit. */
export function NoticeHeroCard({ notice }: Props): ReactNode {
  const { t } = useTranslation()
  const { floorCount } = useTower()
  const { phase, tone, statusLabel, scopeLabel, schedule } = useNoticeDescription(notice)
  const levelsByScope = {
    tower: Array.from({ length: floorCount }, (_, index) => index + 1),
    floors: notice.levels,
    units: getLevels(useSelectedUnits(notice.units.map(({ id }) => id)))
  }
  return (
    <Card variant="hero" className="!p-0">
      <View className="min-h-[176px] justify-between gap-4 p-5">
        {/* Without this frame, a phone takes the percentages of the size inside the padding. */}
        <View className="absolute inset-0">
          <View className="absolute bottom-0 right-4 top-3.5 w-[34%]">
            <TowerDrawing
              floorCount={floorCount}
              litLevel={levelsByScope[notice.scope]}
              litColor={tone === 'neutral' ? 'brass' : TONE_STYLES[tone].color}
            />
          </View>
        </View>
        <View className="w-[64%] gap-1">
          <Text variant="small" color="on-hero-muted">
            {joinDetails(notice.system && t(`notices.systems.${notice.system}`), scopeLabel)}
          </Text>
          <Text
            role="heading"
            aria-level={2}
            variant="heading"
            color="on-hero"
            maxFontSizeMultiplier={1.4}>
            {notice.title}
          </Text>
        </View>
        {statusLabel && (
          <View aria-live="polite" className="w-[64%]">
            <CrossFade value={phase}>
              <StatusBadge tone={tone} label={statusLabel} />
            </CrossFade>
          </View>
        )}
      </View>
      <HeroStrip facts={schedule ? [{ icon: 'time-outline', text: schedule }] : []} />
    </Card>
  )
}
