import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'

import type { IconName } from '@/constants/icons'
import type { Tone } from '@/constants/theme'
import { useTower } from '@/hooks/tower'
import { showErrorToast } from '@/lib/toast'

import { Callout } from './Callout'

type Props = { text: string; tone: Tone; icon?: IconName }

/** A callout that offers the tower's emergency number, if it has one. */
export function EmergencyCallout(calloutProps: Props): ReactNode {
  const { t } = useTranslation()
  const phone = useTower().emergencyPhone

  function dialNumber(): void {
    Linking.openURL(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`).catch(showErrorToast)
  }

  return (
    <Callout
      {...calloutProps}
      action={phone ? { label: t('common.emergency', { phone }), onPress: dialNumber } : undefined}
    />
  )
}
