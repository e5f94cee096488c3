import { PALETTES } from '@/constants/theme'

const { light, dark } = PALETTES

/** A drawing is a lit room on slate, so its colours are the same in both themes. */
export const COLORS = {
  shadow: dark.hero,
  background: light.hero,
  furniture: light['hero-raised'],
  furnitureLit: light.muted,
  steel: light.field,
  linen: light['on-hero-muted'],
  white: light['on-hero'],
  brass: dark.brass,
  amber: dark.warn,
  red: dark.bad,
  green: dark.good,
  darkGreen: light.good,
  blue: dark.info
}
