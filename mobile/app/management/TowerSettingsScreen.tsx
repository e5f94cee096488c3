import { formatIban } from '@oriel/contract/invoices/rules'
import {
  BASIS_POINTS_PER_PERCENT,
  type TowerSettings
} from '@oriel/contract/management/towerSettings'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Columns } from '@/components/common/Columns'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { Skeleton } from '@/components/common/Skeleton'
import { DeskHoursSection } from '@/components/management/DeskHoursSection'
import { DetailSection } from '@/components/management/DetailSection'
import { TowerHero } from '@/components/management/TowerHero'
import { useTowerSettings } from '@/hooks/management'
import { useAppNavigation } from '@/hooks/navigation'
import { useFormatter } from '@/hooks/tower'
import { formatTimeZone } from '@/lib/management/formats'

type SectionProps = { tower: TowerSettings }

function BuildingSection({ tower }: SectionProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  return (
    <DetailSection
      title={t('management.tower.building')}
      onEdit={() => navigation.navigate('TowerDetails')}
      details={[
        [t('management.tower.timeZone'), formatTimeZone(tower.timeZone)],
        [t('management.tower.floorCount'), String(tower.floorCount)],
        [t('management.tower.emergencyPhone'), tower.emergencyPhone],
        [t('management.tower.visitorRetentionDays'), String(tower.visitorRetentionDays)]
      ]}
    />
  )
}

function BillingSection({ tower }: SectionProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const vatPercent = useFormatter().formatNumber(
    tower.defaultVatBasisPoints / BASIS_POINTS_PER_PERCENT
  )
  return (
    <DetailSection
      title={t('management.tower.billing')}
      onEdit={() => navigation.navigate('TowerBilling')}
      details={[
        [t('management.legalName'), tower.legalName],
        [t('management.tower.legalAddress'), tower.legalAddress],
        [t('management.vatId'), tower.vatId],
        [t('management.tower.bankName'), tower.bankName],
        [t('management.tower.iban'), formatIban(tower.iban)],
        [t('management.tower.bic'), tower.bic],
        [t('management.tower.vatPercent'), vatPercent],
        [t('management.tower.paymentTermDays'), String(tower.paymentTermDays)]
      ]}
    />
  )
}

export default function TowerSettingsScreen(): ReactNode {
  const { t } = useTranslation()
  const query = useTowerSettings()
  return (
    <Screen title={t('management.tower.title')} width="wide" query={query}>
      <QueryView query={query} skeleton={<Skeleton hasHero />}>
        {(tower) => (
          <Columns
            first={
              <>
                <TowerHero
                  title={tower.name || t('management.tower.unnamed')}
                  detail={tower.address}
                  litLevel={tower.floorCount}
                />
                <BuildingSection tower={tower} />
                <DeskHoursSection deskHours={tower.deskHours} />
              </>
            }
            second={<BillingSection tower={tower} />}
          />
        )}
      </QueryView>
    </Screen>
  )
}
