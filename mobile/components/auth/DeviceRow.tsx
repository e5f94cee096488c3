import type { Device } from '@oriel/contract/auth/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '@/components/common/ConfirmSheet'
import { IconButton } from '@/components/common/IconButton'
import { ListRow } from '@/components/common/ListRow'
import { useSignOutDevice } from '@/hooks/devices'
import { useNow } from '@/hooks/runtime'
import { useFormatter } from '@/hooks/tower'
import { showSuccessToast } from '@/lib/toast'

type Props = { device: Device }

const DEVICE_ICONS = { phone: 'phone-portrait-outline', computer: 'laptop-outline' } as const

export function DeviceRow({ device }: Props): ReactNode {
  const { t } = useTranslation()
  const age = useFormatter().formatAge(device.lastActiveAt, useNow())
  const [isConfirming, setIsConfirming] = useState(false)
  const signOut = useSignOutDevice(() => showSuccessToast(t('auth.devices.signedOut')))
  const name = device.name ?? t('auth.devices.unknown')
  const icon = DEVICE_ICONS[device.type]

  if (device.isCurrent) {
    return <ListRow icon={icon} tone="good" title={name} subtitle={t('auth.devices.activeNow')} />
  }
  return (
    <>
      <ListRow
        icon={icon}
        title={name}
        subtitle={t('auth.devices.lastActive', { age })}
        trailing={
          <IconButton
            icon="log-out-outline"
            color="muted"
            label={t('auth.devices.signOutNamed', { name })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('auth.devices.confirmTitle')}
          body={t('auth.devices.confirmBody', { name })}
          confirmLabel={t('more.signOut')}
          isLoading={signOut.isPending}
          onConfirm={() => signOut.mutate({ params: { id: device.id } })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
