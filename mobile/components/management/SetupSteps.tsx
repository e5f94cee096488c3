import {
  OPTIONAL_SETUP_STEPS,
  SETUP_STEPS,
  type SetupProgress,
  type SetupStep
} from '@oriel/contract/management/towerSettings'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { Columns } from '@/components/common/Columns'
import { IconButton } from '@/components/common/IconButton'
import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { StatusBadge } from '@/components/common/StatusBadge'
import { SETUP_STEP_ICONS } from '@/constants/management'
import { useManagementMutation } from '@/hooks/management'
import { type AppNavigation, useAppNavigation } from '@/hooks/navigation'

import { TowerHero } from './TowerHero'

type Props = { progress: SetupProgress }

const STEP_ACTIONS: Record<SetupStep, (navigation: AppNavigation) => void> = {
  tower: (navigation) => navigation.navigate('TowerDetails'),
  billing: (navigation) => navigation.navigate('TowerBilling'),
  companies: (navigation) => navigation.navigate('Companies'),
  units: (navigation) => navigation.navigate('ManageUnits'),
  people: (navigation) => navigation.navigate('People'),
  staff: (navigation) => navigation.navigate('People', { group: 'staff' }),
  rooms: (navigation) => navigation.navigate('RoomCatalog'),
  amenities: (navigation) => navigation.navigate('ManageAmenities'),
  plans: (navigation) => navigation.navigate('ManageAmenities')
}

function ProgressHero({ progress }: Props): ReactNode {
  const { t } = useTranslation()
  const total = SETUP_STEPS.length
  const completedCount = SETUP_STEPS.filter((step) => progress[step]).length
  return (
    <TowerHero
      title={t('management.setup.title')}
      detail={t('management.setup.progress', { completedCount, total })}
      floorCount={total}
      litLevel={completedCount}>
      <View aria-hidden className="mt-2.5 flex-row gap-1 pr-3">
        {SETUP_STEPS.map((step, index) => (
          <View
            key={step}
            className={`h-1.5 flex-1 rounded-full ${index < completedCount ? 'bg-on-hero' : 'bg-hero-raised'}`}
          />
        ))}
      </View>
    </TowerHero>
  )
}

function StepRow({ step, isNext }: { step: SetupStep; isNext: boolean }): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const skip = useManagementMutation('skipSetupStep')
  const optionalStep = OPTIONAL_SETUP_STEPS.find((name) => name === step)
  const title = t(`management.setup.steps.${step}.title`)
  const nextBadge = isNext ? (
    <StatusBadge tone="info" label={t('management.setup.next')} />
  ) : undefined

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          icon={SETUP_STEP_ICONS[step]}
          title={title}
          subtitle={t(`management.setup.steps.${step}.body`)}
          trailing={optionalStep ? false : nextBadge}
          onPress={() => STEP_ACTIONS[step](navigation)}
        />
      </View>
      {optionalStep && (
        <View className="-mr-3">
          <IconButton
            icon="close"
            color="muted"
            label={t('management.setup.skip', { title })}
            isLoading={skip.isPending}
            onPress={() => skip.mutate({ params: { step: optionalStep } })}
          />
        </View>
      )}
    </View>
  )
}

export function SetupSteps({ progress }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const remainingSteps = SETUP_STEPS.filter((step) => !progress[step])
  return (
    <Columns
      first={
        <>
          <ProgressHero progress={progress} />
          <Card variant="soft" className="!py-1.5">
            <ListRow
              icon="document-attach-outline"
              tone="info"
              title={t('management.setup.importTitle')}
              subtitle={t('management.setup.importBody')}
              onPress={() => navigation.navigate('Imports')}
            />
          </Card>
        </>
      }
      second={
        <Card className="!py-1.5">
          <RowGroup>
            {remainingSteps.map((step, index) => (
              <StepRow key={step} step={step} isNext={index === 0} />
            ))}
          </RowGroup>
        </Card>
      }
    />
  )
}
