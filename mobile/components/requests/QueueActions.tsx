import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import { Button } from '@/components/common/Button'
import { IconButton } from '@/components/common/IconButton'
import { useAppNavigation } from '@/hooks/navigation'

type Props = { headerWidth: number }

/** In a narrower header, at the default text size, the label would crowd out the title. */
const LABEL_MIN_WIDTHS = { units: 385, scanner: 345 }

export function QueueActions({ headerWidth }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const scaledWidth = headerWidth / useWindowDimensions().fontScale
  const unitsProps = {
    icon: 'business-outline',
    label: t('office.units'),
    onPress: () => navigation.navigate('Units')
  } as const
  const scannerProps = {
    icon: 'scan-outline',
    label: t('visits.scanner.open'),
    onPress: () => navigation.navigate('Scanner')
  } as const
  return (
    <>
      {scaledWidth < LABEL_MIN_WIDTHS.units ? (
        <IconButton {...unitsProps} />
      ) : (
        <Button {...unitsProps} variant="secondary" isCompact />
      )}
      {scaledWidth < LABEL_MIN_WIDTHS.scanner ? (
        <IconButton {...scannerProps} isFilled />
      ) : (
        <Button {...scannerProps} isCompact />
      )}
    </>
  )
}
