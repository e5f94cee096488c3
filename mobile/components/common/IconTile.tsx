import type { ReactNode } from 'react'

import type { IconName } from '@/constants/icons'
import { type Tone, TONE_STYLES } from '@/constants/theme'

import { Icon } from './Icon'
import { Tile } from './Tile'

type Props = { icon: IconName; tone?: Tone }

export function IconTile({ icon, tone = 'neutral' }: Props): ReactNode {
  return (
    <Tile tone={tone}>
      <Icon name={icon} size={21} color={tone === 'neutral' ? 'text' : TONE_STYLES[tone].color} />
    </Tile>
  )
}
