import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Callout } from '@/components/common/Callout'
import { EmptyState } from '@/components/common/EmptyState'
import { QueryView } from '@/components/common/QueryView'
import { RowGroup } from '@/components/common/RowGroup'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { AddPasskeyButton } from '@/components/passkeys/AddPasskeyButton'
import { PasskeyRow } from '@/components/passkeys/PasskeyRow'
import { usePasskeys } from '@/hooks/passkeys'
import { arePasskeysSupported } from '@/lib/device/deviceInfo'

export default function PasskeysScreen(): ReactNode {
  const { t } = useTranslation()
  const passkeys = usePasskeys()
  const isSupported = arePasskeysSupported()
  return (
    <Screen
      title={t('passkeys.title')}
      query={passkeys}
      footer={isSupported && <AddPasskeyButton />}>
      {!isSupported && <Callout tone="neutral" text={t('passkeys.unsupported')} />}
      <QueryView query={passkeys}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon="finger-print-outline"
              title={t('passkeys.emptyTitle')}
              body={t('passkeys.explanation')}
            />
          ) : (
            <>
              <Text color="muted">{t('passkeys.explanation')}</Text>
              <RowGroup>
                {items.map((passkey) => (
                  <PasskeyRow key={passkey.id} passkey={passkey} />
                ))}
              </RowGroup>
            </>
          )
        }
      </QueryView>
    </Screen>
  )
}
