import type { Visit } from '@oriel/contract/visits/schemas'
import { setStringAsync } from 'expo-clipboard'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'

import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { Sheet } from '@/components/common/Sheet'
import { Text } from '@/components/common/Text'
import { showErrorToast, showSuccessToast } from '@/lib/toast'

type Props = { visit: Visit; onClose: () => void }

/** The browser's alternative to the system's share sheet. */
export function PassLinkSheet({ visit, onClose }: Props): ReactNode {
  const { t } = useTranslation()

  async function copyLink(): Promise<void> {
    if (!(await setStringAsync(visit.passUrl))) throw new Error('the clipboard refused passUrl')
    onClose()
    showSuccessToast(t('visits.share.copied'))
  }

  return (
    <Sheet
      title={t('visits.share.action')}
      onClose={onClose}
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
  )
}
