import { hasTransferableHoldings } from '@oriel/contract/team/rules'
import { HOLDING_KINDS, type Holdings, type User } from '@oriel/contract/team/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { Icon } from '@/components/common/Icon'
import { QueryView } from '@/components/common/QueryView'
import { Sheet } from '@/components/common/Sheet'
import { Skeleton } from '@/components/common/Skeleton'
import { Text } from '@/components/common/Text'
import { HOLDING_ICONS } from '@/constants/team'
import { useHoldings, useTeamMutation } from '@/hooks/team'
import { showSuccessToast } from '@/lib/toast'

import { SuccessorField } from './SuccessorField'

type Props = { user: User; onRemoved: () => void; onClose: () => void }

function HoldingsCard({ holdings }: { holdings: Holdings }): ReactNode {
  const { t } = useTranslation()
  const heldKinds = HOLDING_KINDS.filter((kind) => holdings[kind] > 0)
  return (
    <Card variant="soft" className="gap-3">
      {heldKinds.map((kind) => (
        <View key={kind} className="flex-row items-center gap-3">
          <Icon name={HOLDING_ICONS[kind]} size={20} />
          <Text variant="strong" className="flex-1">
            {t(`team.leaver.holdings.${kind}`, { count: holdings[kind] })}
          </Text>
        </View>
      ))}
      {heldKinds.length === 0 && <Text color="muted">{t('team.leaver.noHoldings')}</Text>}
    </Card>
  )
}

export function LeaverSheet({ user, onRemoved, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const { id, name } = user
  const query = useHoldings(id)
  const [successor, setSuccessor] = useState<User | null>()
  const deactivate = useTeamMutation('deactivateUser', {
    onSuccess() {
      onClose()
      onRemoved()
      showSuccessToast(t('team.leaver.done', { name }))
    }
  })
  const isDecided = query.data && (successor !== undefined || !hasTransferableHoldings(query.data))
  return (
    <Sheet
      title={t('team.leaver.title', { name })}
      subtitle={t('team.leaver.subtitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('team.leaver.submit')}
          variant="destructive"
          disabled={!isDecided || query.isFetching}
          isLoading={deactivate.isPending}
          onPress={() =>
            deactivate.mutate({ params: { id }, body: { successorId: successor?.id ?? null } })
          }
        />
      }>
      <QueryView query={query} skeleton={<Skeleton rowCount={2} />}>
        {(holdings) => (
          <>
            <HoldingsCard holdings={holdings} />
            {hasTransferableHoldings(holdings) && (
              <SuccessorField leaver={user} value={successor} onChange={setSuccessor} />
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  )
}
