import type { ParkingEntitlement } from '@oriel/contract/office/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Callout } from '@/components/common/Callout'
import { Columns } from '@/components/common/Columns'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { Section } from '@/components/common/Section'
import { Skeleton } from '@/components/common/Skeleton'
import { CompanyDetailsSection } from '@/components/management/CompanyDetailsSection'
import { CompanyHero } from '@/components/management/CompanyHero'
import { ParkingList } from '@/components/management/ParkingList'
import { PlateSheet } from '@/components/team/PlateSheet'
import { useOpenDeskChat } from '@/hooks/chat/conversations'
import { useOwnCompany } from '@/hooks/management'

export default function OwnCompanyScreen(): ReactNode {
  const { t } = useTranslation()
  const openDeskChat = useOpenDeskChat()
  const query = useOwnCompany()
  const [editedParking, setEditedParking] = useState<ParkingEntitlement>()
  return (
    <Screen title={t('team.company.title')} width="wide" query={query}>
      <QueryView query={query} skeleton={<Skeleton hasHero />}>
        {(company) => (
          <Columns
            first={
              <>
                <CompanyHero company={company} />
                <Section title={t('team.company.plates')}>
                  <ParkingList onSelect={setEditedParking} />
                </Section>
              </>
            }
            second={
              <>
                <CompanyDetailsSection company={company} />
                <Callout
                  tone="neutral"
                  icon="information-circle-outline"
                  text={t('team.company.changeNote')}
                  action={{
                    label: t('office.contactManagement'),
                    onPress: () => openDeskChat('management')
                  }}
                />
              </>
            }
          />
        )}
      </QueryView>
      {editedParking && (
        <PlateSheet parking={editedParking} onClose={() => setEditedParking(undefined)} />
      )}
    </Screen>
  )
}
