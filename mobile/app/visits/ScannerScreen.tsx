import { DueVisitorsSection } from '@/components/visits/DueVisitorsSection'
import { useOpenTodaysVisitors } from '@/hooks/visits/visits'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Columns } from '@/components/common/Columns'
import { ListRow } from '@/components/common/ListRow'
import { Screen } from '@/components/common/Screen'
import { MembershipScanResult } from '@/components/memberships/MembershipScanResult'
import { createLazyComponent } from '@/components/shell/createLazyComponent'
import { PassCodeForm } from '@/components/visits/PassCodeForm'
import { PassScanResult } from '@/components/visits/PassScanResult'
import { useIsWideLayout } from '@/hooks/theme'
import { useKeyboardScans } from '@/hooks/visits/keyboardScans'
import { useScanner } from '@/hooks/visits/scanner'
import { prepareQrDecoder } from '@/lib/device/qrDecoder'

const PassCamera = createLazyComponent(async () => {
  await prepareQrDecoder()
  return import('@/components/visits/PassCamera')
})

export default function ScannerScreen(): ReactNode {
  const { t } = useTranslation()
  const isWide = useIsWideLayout()
  const { scan, passRequest, submitCode, submitCameraCode, dismissResult } = useScanner()
  const openTodaysVisitors = useOpenTodaysVisitors()
  useKeyboardScans(submitCode)

  function renderCameraOrResult(): ReactNode {
    if (!scan) return <PassCamera onScan={submitCameraCode} />
    if (scan.isMembership)
      return <MembershipScanResult key={scan.id} code={scan.code} onDone={dismissResult} />
    return <PassScanResult key={scan.id} request={passRequest} onDone={dismissResult} />
  }

  return (
    <Screen title={t('visits.scanner.title')} width="wide">
      <Columns
        first={renderCameraOrResult()}
        second={
          <>
            <PassCodeForm onSubmit={submitCode} />
            {isWide ? (
              <DueVisitorsSection />
            ) : (
              <ListRow
                icon="search-outline"
                title={t('visits.scanner.noPass')}
                subtitle={t('visits.scanner.noPassHint')}
                onPress={openTodaysVisitors}
              />
            )}
          </>
        }
      />
    </Screen>
  )
}
