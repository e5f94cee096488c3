import { formatPassCode } from '@oriel/contract/visits/passCodes'
import { formatWindow } from '@oriel/contract/visits/rules'
import type { Visit } from '@oriel/contract/visits/schemas'
import { setStringAsync } from 'expo-clipboard'
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'

import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { Sheet } from '@/components/common/Sheet'
import { Text } from '@/components/common/Text'
import { useAppNavigation } from '@/hooks/navigation'
import { useFormatter, useTower } from '@/hooks/tower'
import { hasShareSheet, openShareSheet } from '@/lib/device/shareSheet'
import { showErrorToast, showSuccessToast } from '@/lib/toast'

type Props = { visit: Visit; sharesOnOpen: boolean }

export function SharePassButton({ visit, sharesOnOpen }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const tower = useTower()
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false)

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

  async function copyLink(): Promise<void> {
    if (!(await setStringAsync(visit.passUrl))) throw new Error('the clipboard refused passUrl')
    setIsLinkSheetOpen(false)
    showSuccessToast(t('visits.share.copied'))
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
      {isLinkSheetOpen && (
        <Sheet
          title={t('visits.share.action')}
          onClose={() => setIsLinkSheetOpen(false)}
          footer={
            <>
              <Button
                icon="copy-outline"
                label={t('visits.share.copy')}
                onPress={() => copyLink().catch(showErrorToast)}
              />
              <Button
                variant="secondary"
                icon="open-outline"
                label={t('visits.share.open')}
                onPress={() => Linking.openURL(visit.passUrl).catch(showErrorToast)}
              />
            </>
          }>
          <Text color="muted">{t('visits.share.body', { name: visit.visitorName })}</Text>
          <Card variant="soft">
            <Text selectable variant="small">
              {visit.passUrl}
            </Text>
          </Card>
        </Sheet>
      )}
    </>
  )
}
