import type { ReactNode } from 'react'
import { View } from 'react-native'

import { type Tone, TONE_STYLES } from '@/constants/theme'

import { Text } from './Text'

type Props = { title: string; time?: string; tone?: Tone; isLast: boolean; children?: ReactNode }

/** A step without `time` has not happened yet. */
export function TimelineStep({ title, time, tone, isLast, children }: Props): ReactNode {
  const reachedDot = tone ? TONE_STYLES[tone].solid : 'bg-ink'
  return (
    <View className="flex-row gap-3">
      <View className="items-center pt-[5px]">
        <View className={`h-3 w-3 rounded-full ${time ? reachedDot : 'bg-line'}`} />
        {!isLast && <View className="-mb-[5px] w-0.5 flex-1 bg-line" />}
      </View>
      <View className="flex-1 gap-1.5 pb-4">
        <View className="flex-row flex-wrap items-baseline gap-x-3">
          <Text variant="strong" color={time ? 'text' : 'muted'} className="shrink grow basis-2/5">
            {title}
          </Text>
          <Text variant="small" color="muted">
            {time}
          </Text>
        </View>
        {children}
      </View>
    </View>
  )
}
