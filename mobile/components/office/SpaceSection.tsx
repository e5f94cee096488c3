import type { Unit } from '@oriel/contract/office/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { QueryView } from '@/components/common/QueryView'
import { Section } from '@/components/common/Section'
import { Skeleton } from '@/components/common/Skeleton'
import { Text } from '@/components/common/Text'
import type { IconName } from '@/constants/icons'
import { useParking } from '@/hooks/office'
import { useFormatter } from '@/hooks/tower'
import { joinDetails, preventWrapping } from '@/lib/text'

type Props = { unit: Unit }
type TileProps = { icon: IconName; title: string; detail: string }

// At the default text size.
const TILE_MIN_WIDTH = 150

function SpaceTile({ icon, title, detail }: TileProps): ReactNode {
  const minWidth = TILE_MIN_WIDTH * Math.min(1.8, useWindowDimensions().fontScale)
  return (
    <View
      className="min-h-[58px] grow basis-[45%] flex-row items-center gap-2.5 rounded-2xl bg-soft px-3 py-2"
      style={{ minWidth }}>
      <Icon name={icon} size={21} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
      </View>
    </View>
  )
}

export function SpaceSection({ unit }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  return (
    <Section title={t('office.space.title')}>
      <QueryView query={useParking()} skeleton={<Skeleton rowCount={2} />}>
        {(parking) => (
          <View className="flex-row flex-wrap gap-2.5">
            {unit.verandas.map(({ id, type, areaM2 }) => (
              <SpaceTile
                key={id}
                icon={type === 'covered' ? 'umbrella-outline' : 'sunny-outline'}
                title={t(`office.space.${type}`)}
                detail={formatter.formatArea(areaM2)}
              />
            ))}
            {parking.map(({ id, kind, bayNumber, plate }) =>
              kind === 'assigned' ? (
                <SpaceTile
                  key={id}
                  icon="car-outline"
                  title={t('office.space.bay', { number: bayNumber })}
                  detail={joinDetails(t('office.space.assigned'), plate && preventWrapping(plate))}
                />
              ) : (
                <SpaceTile
                  key={id}
                  icon="ticket-outline"
                  title={t('office.space.onStreet')}
                  detail={joinDetails(t('office.space.permit'), plate && preventWrapping(plate))}
                />
              )
            )}
            {unit.verandas.length + parking.length === 0 && (
              <Text color="muted">{t('office.space.empty')}</Text>
            )}
          </View>
        )}
      </QueryView>
    </Section>
  )
}
