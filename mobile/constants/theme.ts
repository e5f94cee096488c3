import colors from './colors.json'

export type ColorScheme = keyof typeof colors
export type ColorToken = keyof typeof colors.light
export type Palette = Record<ColorToken, string>

export const PALETTES: Record<ColorScheme, Palette> = colors

/** The meaning of a status colour. */
export type Tone = 'good' | 'warn' | 'info' | 'bad' | 'neutral'

export const TONE_STYLES: Record<Tone, { color: ColorToken; background: string; solid: string }> = {
  good: { color: 'good', background: 'bg-good-soft', solid: 'bg-good' },
  warn: { color: 'warn', background: 'bg-warn-soft', solid: 'bg-warn' },
  info: { color: 'info', background: 'bg-info-soft', solid: 'bg-info' },
  bad: { color: 'bad', background: 'bg-bad-soft', solid: 'bg-bad' },
  neutral: { color: 'muted', background: 'bg-soft', solid: 'bg-muted' }
}

/** From this window width, tabs become a side rail and lists stand beside their detail. */
export const WIDE_LAYOUT_MIN_WIDTH = 900
/** Under this window width, divided by the font scale, titles shrink and rows drop decoration. */
export const REGULAR_LAYOUT_MIN_WIDTH = 360
export const PAGE_PADDING = 20
