import { PassLinkSheet } from './PassLinkSheet'
import { formatPassCode } from '@oriel/contract/visits/passCodes'
import { formatWindow } from '@oriel/contract/visits/rules'
import type { Visit } from '@oriel/contract/visits/schemas'
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

import { Button } from '@/components/common/Button'
import { useAppNavigation } from '@/hooks/navigation'
import { useFormatter, useTower } from '@/hooks/tower'
import { hasShareSheet, openShareSheet } from '@/lib/device/shareSheet'
import { showErrorToast } from '@/lib/toast'

type Props = { visit: Visit; sharesOnOpen: boolean }

export function SharePassButton({ visit, sharesOnOpen }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const tower = useTower()
  // A browser opens the system's share sheet only on a click.
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(sharesOnOpen && Platform.OS === 'web')

  function sharePass(): void {
    if (!hasShareSheet()) return setIsLinkSheetOpen(true)
    const message = t('visits.share.message', {
      name: visit.visitorName,
      tower: tower.name,
      schedule: `${formatter.formatDate(visit.date)}, ${formatWindow(visit)}`,
      code: formatPassCode(visit.passCode),
      url: visit.passUrl
    })
    openShareSheet(t('visits.pass.title'), message).catch(showErrorToast)
  }

  function closeLinkSheet(): void {
    setIsLinkSheetOpen(false)
    if (sharesOnOpen) navigation.setParams({ action: undefined })
  }

  // Waits for the screen's transition, so that the user sees the pass before the sheet covers it.
  const handleTransitionEnd = useEffectEvent((isClosing: boolean) => {
    if (!sharesOnOpen || isClosing) return
    navigation.setParams({ action: undefined })
    sharePass()
  })
  useEffect(
    () => navigation.addListener('transitionEnd', ({ data }) => handleTransitionEnd(data.closing)),
    [navigation]
  )

  return (
    <>
      <Button icon="share-outline" label={t('visits.share.action')} onPress={sharePass} />
      {isLinkSheetOpen && <PassLinkSheet visit={visit} onClose={closeLinkSheet} />}
    </>
  )
}
