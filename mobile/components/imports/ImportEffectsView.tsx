import type { ImportDetail } from '@oriel/contract/imports/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Callout } from '@/components/common/Callout'
import { StatTile } from '@/components/common/StatTile'
import { useFormatter } from '@/hooks/tower'

type Props = { detail: ImportDetail }

/** What an import does beyond its rows. */
export function ImportEffectsView({ detail }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const {
    newCompanyCount = 0,
    newUnitCount = 0,
    newFloorCount,
    companiesWithoutAdminCount
  } = detail.preview.effects
  const isDraft = detail.status === 'draft'
  return (
    <>
      {newCompanyCount + newUnitCount > 0 && (
        <View className="flex-row flex-wrap gap-2.5">
          <StatTile
            value={formatter.formatNumber(newCompanyCount)}
            label={t('imports.effects.newCompanies', { count: newCompanyCount })}
          />
          <StatTile
            value={formatter.formatNumber(newUnitCount)}
            label={t('imports.effects.newUnits', { count: newUnitCount })}
          />
        </View>
      )}
      {isDraft && newFloorCount ? (
        <Callout
          tone="info"
          icon="layers-outline"
          text={t('imports.effects.floors', { newFloorCount })}
        />
      ) : null}
      {isDraft && companiesWithoutAdminCount ? (
        <Callout text={t('imports.effects.noAdmin', { count: companiesWithoutAdminCount })} />
      ) : null}
    </>
  )
}
