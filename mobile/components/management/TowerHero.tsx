import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { Text } from '@/components/common/Text'
import { TowerDrawing } from '@/components/office/TowerDrawing'
import { useIsCompactLayout } from '@/hooks/theme'
import { useTower } from '@/hooks/tower'

type Props = {
  title: string
  detail: string
  /** Undefined lights no floor. */
  litLevel?: number
  /** Defaults to the tower's. */
  floorCount?: number
  children?: ReactNode
}

const LONG_TITLE_LENGTH = 30

export function TowerHero({ title, detail, litLevel, floorCount, children }: Props): ReactNode {
  const tower = useTower()
  const longTitleVariant = useIsCompactLayout() ? 'strong' : 'bar'
  return (
    <Card variant="hero" className="min-h-[160px]">
      {/* Without this frame, a phone takes the percentages of the size inside the padding. */}
      <View className="absolute inset-0">
        <View className="absolute bottom-0 right-4 top-3.5 w-[34%]">
          <TowerDrawing
            floorCount={floorCount ?? tower.floorCount}
            litLevel={litLevel ?? 0}
            litColor={litLevel === undefined ? 'hero-raised' : 'brass'}
          />
        </View>
      </View>
      <View className="w-[64%] grow justify-end gap-1">
        <Text
          variant={title.length > LONG_TITLE_LENGTH ? longTitleVariant : 'heading'}
          color="on-hero"
          maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text color="on-hero-muted">{detail}</Text>
        {children}
      </View>
    </Card>
  )
}
