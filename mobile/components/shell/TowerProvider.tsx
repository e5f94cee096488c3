import type { Tower } from '@oriel/contract/tower/schemas'
import { type ReactNode, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { QueryView } from '@/components/common/QueryView'
import { Skeleton } from '@/components/common/Skeleton'
import { useLocale } from '@/hooks/session'
import { TowerContext, useToday, useTowerQuery } from '@/hooks/tower'
import { Formatter } from '@/lib/Formatter'

type Props = { children: ReactNode }

function LoadedTowerProvider({ tower, children }: Props & { tower: Tower }): ReactNode {
  const { t } = useTranslation()
  const locale = useLocale()
  const today = useToday(tower.timeZone)
  const value = useMemo(
    () => ({ tower, formatter: new Formatter(t, locale, tower.timeZone, today) }),
    [tower, t, locale, today]
  )
  return <TowerContext value={value}>{children}</TowerContext>
}

/** No time can be shown without the tower's zone. After the first sign-in it comes from the cache. */
export function TowerProvider({ children }: Props): ReactNode {
  return (
    <QueryView
      query={useTowerQuery()}
      skeleton={
        <View className="w-full max-w-[720px] self-center px-5 pt-28">
          <Skeleton hasHero />
        </View>
      }>
      {(tower) => <LoadedTowerProvider tower={tower}>{children}</LoadedTowerProvider>}
    </QueryView>
  )
}
