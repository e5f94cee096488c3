import type { Device } from '@oriel/contract/auth/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { DeviceRow } from '@/components/auth/DeviceRow'
import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { ConfirmSheet } from '@/components/common/ConfirmSheet'
import { QueryView } from '@/components/common/QueryView'
import { RowGroup } from '@/components/common/RowGroup'
import { Screen } from '@/components/common/Screen'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { SignOutButton } from '@/components/more/SignOutButton'
import { useDevices, useSignOutOtherDevices } from '@/hooks/devices'
import { showSuccessToast } from '@/lib/toast'

function SignOutOthersButton(): ReactNode {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  const signOut = useSignOutOtherDevices(() => {
    setIsConfirming(false)
    showSuccessToast(t('auth.devices.othersSignedOut'))
  })
  return (
    <>
      <Button
        variant="destructive"
        label={t('auth.devices.signOutOthers')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('auth.devices.confirmOthersTitle')}
          body={t('auth.devices.confirmOthersBody')}
          confirmLabel={t('more.signOut')}
          isLoading={signOut.isPending}
          onConfirm={() => signOut.mutate({})}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}

function renderDevice(device: Device): ReactNode {
  return <DeviceRow key={device.id} device={device} />
}

export default function DevicesScreen(): ReactNode {
  const { t } = useTranslation()
  const devices = useDevices()
  const otherDevices = devices.data?.filter(({ isCurrent }) => !isCurrent) ?? []
  const hasOtherDevices = otherDevices.length > 0
  return (
    <Screen
      title={t('auth.devices.title')}
      query={devices}
      footer={hasOtherDevices && <SignOutOthersButton />}>
      <QueryView query={devices}>
        {(items) => (
          <>
            <Section title={t('auth.devices.current')}>
              <Card className="gap-1.5 !pt-1.5">
                {items.filter(({ isCurrent }) => isCurrent).map(renderDevice)}
                <SignOutButton />
              </Card>
            </Section>
            <Section title={t('auth.devices.others')}>
              {hasOtherDevices && <RowGroup>{otherDevices.map(renderDevice)}</RowGroup>}
              <Text variant="small" color="muted">
                {t(hasOtherDevices ? 'auth.devices.hint' : 'auth.devices.noOthers')}
              </Text>
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  )
}
