import { REQUEST_STATUSES, type RequestFilter } from '@oriel/contract/requests/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { EmptyState } from '@/components/common/EmptyState'
import { IconButton } from '@/components/common/IconButton'
import { Screen } from '@/components/common/Screen'
import { SwitchRow } from '@/components/common/SwitchRow'
import { VirtualList } from '@/components/common/VirtualList'
import { useAppNavigation } from '@/hooks/navigation'
import { useRequests, useSelectRequest } from '@/hooks/requests'
import { useCurrentUser } from '@/hooks/session'

import { RequestRow } from './RequestRow'

type Props = { status: RequestFilter['status']; scope: 'own' | 'company'; selectedId?: string }

const STATUS_OPTIONS = [undefined, 'open', ...REQUEST_STATUSES] as const

export function RequestHistoryPane({ status, scope, selectedId }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const selectRequest = useSelectRequest()
  const user = useCurrentUser()
  const requests = useRequests({ status, createdBy: scope === 'own' ? user.id : undefined })
  const createAction = {
    label: t('requests.form.title'),
    onPress: () => navigation.navigate('NewRequest')
  }
  const emptyState = status ? 'noMatch' : 'empty'
  return (
    <Screen
      title={t('requests.history.title')}
      query={requests}
      scrolls={false}
      actions={requests.data?.length !== 0 && <IconButton icon="add" {...createAction} />}
      toolbar={
        <View>
          <ChipRow>
            {STATUS_OPTIONS.map((option) => (
              <Chip
                key={option ?? 'all'}
                label={option ? t(`requests.status.${option}`) : t('common.all')}
                isSelected={option === status}
                onPress={() => navigation.setParams({ status: option })}
              />
            ))}
          </ChipRow>
          {user.role === 'admin' && (
            <SwitchRow
              title={t('requests.history.wholeCompany')}
              value={scope === 'company'}
              onChange={(isOn) => navigation.setParams({ scope: isOn ? 'company' : undefined })}
            />
          )}
        </View>
      }>
      <VirtualList
        key={`${scope}.${status}`}
        query={requests}
        empty={
          <EmptyState
            icon="reader-outline"
            title={t(`requests.history.${emptyState}.title`)}
            body={t(`requests.history.${emptyState}.body`)}
            action={createAction}
          />
        }
        renderItem={(request) => (
          <View className={`-mx-5 px-5 ${request.id === selectedId ? 'bg-soft' : 'bg-page'}`}>
            <RequestRow request={request} onPress={() => selectRequest(request.id)} />
          </View>
        )}
      />
    </Screen>
  )
}
