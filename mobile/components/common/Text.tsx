import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps } from 'react-native'

import type { ColorToken } from '@/constants/theme'
import { usePalette } from '@/hooks/theme'

const VARIANT_CLASSES = {
  display: 'font-inter-bold text-[36px] leading-[44px] tracking-[-1px]',
  title: 'font-inter-bold text-[28px] leading-[34px] tracking-[-0.7px]',
  heading: 'font-inter-bold text-[22px] leading-[28px] tracking-[-0.5px]',
  bar: 'font-inter-semibold text-[17px] leading-[22px] tracking-[-0.2px]',
  section: 'font-inter-bold text-[16px] leading-[22px] tracking-[-0.2px]',
  strong: 'font-inter-semibold text-[15px] leading-[21px]',
  body: 'font-inter text-[15px] leading-[21px]',
  label: 'font-inter-semibold text-[13px] leading-[18px]',
  small: 'font-inter text-[13px] leading-[18px]',
  tag: 'font-inter-semibold text-[12px] leading-[16px]',
  caption: 'font-inter text-[12px] leading-[16px]',
  selectedTab: 'font-inter-semibold text-[11px] leading-[16px]',
  tab: 'font-inter text-[11px] leading-[16px]'
}

type Props = TextProps & {
  variant?: keyof typeof VARIANT_CLASSES
  color?: ColorToken
  className?: string
}

/** `variant` and `color` set the type style. `className` is for layout only. */
export function Text({
  variant = 'body',
  color = 'text',
  className = '',
  style,
  ...textProps
}: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      lineBreakStrategyIOS="standard"
      {...textProps}
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: usePalette()[color] }, style]}
    />
  )
}
