import type { Passkey } from '@oriel/contract/passkeys/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '@/components/common/ConfirmSheet'
import { IconButton } from '@/components/common/IconButton'
import { ListRow } from '@/components/common/ListRow'
import { useDeletePasskey } from '@/hooks/passkeys'
import { useNow } from '@/hooks/runtime'
import { useFormatter } from '@/hooks/tower'
import { joinDetails, preventWrapping } from '@/lib/text'
import { showSuccessToast } from '@/lib/toast'

type Props = { passkey: Passkey }

export function PasskeyRow({ passkey }: Props): ReactNode {
  const { id, providerName, deviceName, createdAt, lastUsedAt } = passkey
  const { t } = useTranslation()
  const formatter = useFormatter()
  const now = useNow()
  const [isConfirming, setIsConfirming] = useState(false)
  const deletion = useDeletePasskey(() => showSuccessToast(t('passkeys.removed')))
  const name = providerName ?? deviceName ?? t('passkeys.unnamed')
  const origin = joinDetails(
    t('passkeys.addedOn', { date: formatter.formatFullDate(formatter.getDate(createdAt)) }),
    providerName && deviceName && preventWrapping(deviceName)
  )
  const usage = lastUsedAt
    ? t('passkeys.lastUsed', { age: formatter.formatAge(lastUsedAt, now) })
    : t('passkeys.neverUsed')
  return (
    <>
      <ListRow
        icon="key-outline"
        title={name}
        subtitle={`${usage}\n${origin}`}
        trailing={
          <IconButton
            icon="trash-outline"
            color="muted"
            label={t('passkeys.removeNamed', { name })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('passkeys.removeTitle')}
          body={t('passkeys.removeBody', { name })}
          confirmLabel={t('common.remove')}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate({ params: { id } })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
