import { requestFilterSchema } from '@oriel/contract/requests/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ChipRow } from '@/components/common/ChipRow'
import { CompanyScopeChip } from '@/components/common/CompanyScopeChip'
import { EmptyState } from '@/components/common/EmptyState'
import { IconButton } from '@/components/common/IconButton'
import { Screen } from '@/components/common/Screen'
import { Section } from '@/components/common/Section'
import { SelectableRow } from '@/components/common/SelectableRow'
import { VirtualList } from '@/components/common/VirtualList'
import { HistoryStatusChips } from '@/components/requests/HistoryStatusChips'
import { RequestRow } from '@/components/requests/RequestRow'
import { RequestSplitView } from '@/components/requests/RequestSplitView'
import { RequestTypeGrid } from '@/components/requests/RequestTypeGrid'
import { useAppNavigation } from '@/hooks/navigation'
import { useRequests, useRequestSelection } from '@/hooks/requests/requests'
import { useCurrentUser } from '@/hooks/session'

type Props = { status?: string; scope?: string }

export default function RequestHistoryScreen(params: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const user = useCurrentUser()
  const { selectedId, selectRequest } = useRequestSelection()
  const status = requestFilterSchema.shape.status.safeParse(params.status).data
  const isCompanyWide = params.scope === 'company'
  const requests = useRequests({ status, createdBy: isCompanyWide ? undefined : user.id })
  const isEmpty = requests.data?.length === 0
  const emptyState = status ? 'noMatch' : 'empty'
  const createAction = {
    label: t('requests.form.title'),
    onPress: () => navigation.navigate('NewRequest')
  }
  const typeGrid = (
    <View className="w-full max-w-[560px] flex-1 justify-center self-center px-5">
      <Section title={t('requests.services.subtitle')}>
        <RequestTypeGrid />
      </Section>
    </View>
  )
  return (
    <RequestSplitView placeholder={isEmpty ? typeGrid : undefined}>
      <Screen
        title={t('requests.history.title')}
        query={requests}
        scrolls={false}
        actions={!isEmpty && <IconButton icon="add" {...createAction} />}
        toolbar={
          <ChipRow>
            <HistoryStatusChips
              value={status}
              onChange={(next) => navigation.setParams({ status: next })}
            />
            <CompanyScopeChip
              value={isCompanyWide}
              onChange={(isOn) => navigation.setParams({ scope: isOn ? 'company' : undefined })}
            />
          </ChipRow>
        }>
        <VirtualList
          key={`${isCompanyWide}.${status}`}
          query={requests}
          isPadded={false}
          empty={
            <EmptyState
              icon="reader-outline"
              title={t(`requests.history.${emptyState}.title`)}
              body={t(`requests.history.${emptyState}.body`)}
              action={createAction}
            />
          }
          renderItem={(request) => (
            <SelectableRow isSelected={request.id === selectedId}>
              <RequestRow request={request} onPress={() => selectRequest(request.id)} />
            </SelectableRow>
          )}
        />
      </Screen>
    </RequestSplitView>
  )
}
