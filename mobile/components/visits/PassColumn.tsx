import type { Visit } from '@oriel/contract/visits/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { Button } from '@/components/common/Button'
import { useOpenVisit } from '@/hooks/visits/visits'

import { CancelVisitButton } from './CancelVisitButton'
import { PassActionButton } from './PassActionButton'
import { PassCard } from './PassCard'
import { PassCode } from './PassCode'

type Props = { visit: Visit }

/** The selected pass, beside the list in a wide window. */
export function PassColumn({ visit }: Props): ReactNode {
  const { t } = useTranslation()
  const openVisit = useOpenVisit()
  return (
    <View className="w-1/2 max-w-[460px]">
      <ScrollView contentContainerClassName="gap-3 px-5 pb-5 pt-1">
        <PassCard visit={visit}>
          <PassCode visit={visit} />
        </PassCard>
        <PassActionButton visit={visit} />
        <View className="flex-row flex-wrap justify-center">
          <Button
            isCompact
            variant="link"
            label={t('visits.pass.details')}
            onPress={() => openVisit(visit)}
          />
          {visit.status === 'expected' && <CancelVisitButton visit={visit} isCompact />}
        </View>
      </ScrollView>
    </View>
  )
}
