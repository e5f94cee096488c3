import type { MembershipPlan } from '@oriel/contract/memberships/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { AmenityDrawing } from '@/components/amenities/AmenityDrawing'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { useFormatter } from '@/hooks/tower'
import { playHaptic } from '@/lib/device/haptics'

type Props = { plans: MembershipPlan[]; selectedId?: string; onSelect: (planId: string) => void }

export function PlanPicker({ plans, selectedId, onSelect }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()

  function selectPlan(planId: string): void {
    playHaptic('selection')
    onSelect(planId)
  }

  return (
    <View role="radiogroup" aria-label={t('memberships.plan')} className="gap-2.5">
      {plans.map(({ id, name, facilities, monthlyCents }) => {
        const isSelected = id === selectedId
        return (
          <Pressable
            key={id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectPlan(id)}
            className={`gap-2.5 rounded-2xl active:opacity-80 ${isSelected ? 'border-2 border-ink p-[13px]' : 'border border-line p-3.5'}`}>
            <View className="flex-row items-center gap-2.5">
              <View className="flex-1">
                <Text variant="bar">{name}</Text>
                <Text color="muted">
                  {t('memberships.monthlyPrice', { price: formatter.formatMoney(monthlyCents) })}
                </Text>
              </View>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isSelected ? 'ink' : 'field'}
              />
            </View>
            <View className="-mx-1 flex-row">
              {facilities.map((kind) => (
                <View key={kind} className="w-1/3 gap-1 px-1">
                  <AmenityDrawing kind={kind} className="aspect-[8/5] rounded-xl" />
                  <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
                    {t(`amenities.names.${kind}`)}
                  </Text>
                </View>
              ))}
              {facilities.length === 1 && facilities[0] && (
                <Text variant="small" color="muted" className="flex-1 px-2">
                  {t(`amenities.summaries.${facilities[0]}`)}
                </Text>
              )}
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
