import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import { Button } from '@/components/common/Button'
import { IconButton } from '@/components/common/IconButton'
import { useAppNavigation } from '@/hooks/navigation'

/** In a narrower window the label would crowd out the header's title. */
const LABEL_MIN_WIDTH = 375

export function ScanPassButton(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { width, fontScale } = useWindowDimensions()
  const buttonProps = {
    icon: 'scan-outline',
    label: t('visits.scanner.open'),
    onPress: () => navigation.navigate('Scanner')
  } as const
  return width / fontScale < LABEL_MIN_WIDTH ? (
    <IconButton {...buttonProps} isFilled />
  ) : (
    <Button {...buttonProps} isCompact />
  )
}
