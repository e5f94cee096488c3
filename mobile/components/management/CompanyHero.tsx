import type { CompanyDetail } from '@oriel/contract/management/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useUnits } from '@/hooks/office'
import { useFormatter } from '@/hooks/tower'
import { joinDetails } from '@/lib/text'

import { TowerHero } from './TowerHero'

type Props = { company: CompanyDetail }

export function CompanyHero({ company }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const units = useUnits().data?.filter(({ companyId }) => companyId === company.id) ?? []
  const totalArea = units.reduce((sum, { areaM2 }) => sum + areaM2, 0)
  return (
    <TowerHero
      title={company.name}
      detail={joinDetails(
        t('management.companies.peopleCount', { count: company.peopleCount }),
        totalArea > 0 && formatter.formatArea(totalArea)
      )}
      litLevel={units.at(-1)?.level}
    />
  )
}
