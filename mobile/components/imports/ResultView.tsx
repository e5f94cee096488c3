import type { ImportDetail } from '@oriel/contract/imports/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Callout } from '@/components/common/Callout'
import { Card } from '@/components/common/Card'
import { ListRow } from '@/components/common/ListRow'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { TowerHero } from '@/components/management/TowerHero'
import { IMPORT_KIND_ICONS } from '@/constants/imports'
import { useImportUpload } from '@/hooks/imports'
import { useAppNavigation } from '@/hooks/navigation'
import { useFormatter } from '@/hooks/tower'
import { formatWriteCounts } from '@/lib/importText'

import { ImportEffectsView } from './ImportEffectsView'
import { ProgressBar } from './ProgressBar'
import { UploadButton } from './UploadButton'
import { WelcomeMailButton } from './WelcomeMailButton'
import { WelcomeMailCard } from './WelcomeMailCard'

type Props = { detail: ImportDetail }

const DRAWN_FLOOR_COUNT = 12

/** The lit floor of the drawing rises with the progress. */
function ResultHero({ detail: { appliedAt, preview, progressPercent } }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const title = t(appliedAt ? 'imports.stages.applied' : 'imports.stages.applying')
  return (
    <TowerHero
      title={title}
      detail={
        appliedAt
          ? formatter.formatDateTime(appliedAt)
          : t('imports.percentWritten', { percent: progressPercent })
      }
      floorCount={DRAWN_FLOOR_COUNT}
      litLevel={Math.max(1, Math.round((DRAWN_FLOOR_COUNT * progressPercent) / 100))}>
      <View className="pr-3 pt-2">
        {appliedAt ? (
          <Text variant="label" color="on-hero">
            {formatWriteCounts(t, preview.counts) || t('imports.stages.unchanged')}
          </Text>
        ) : (
          <ProgressBar label={title} percent={progressPercent} isOnHero />
        )}
      </View>
    </TowerHero>
  )
}

function PeopleUploadButton(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const upload = useImportUpload({ kind: 'people' }, (importId) =>
    navigation.replace('Import', { importId })
  )
  return <UploadButton upload={upload} label={t('imports.kinds.people.upload')} />
}

function renderNextAction(detail: ImportDetail): ReactNode {
  if (detail.status !== 'applied') return undefined
  if (detail.kind === 'companies') return <PeopleUploadButton />
  return detail.welcomeMails.waitingCount > 0 ? <WelcomeMailButton detail={detail} /> : undefined
}

/** An import that is running or complete. */
export function ResultView({ detail }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { kind, welcomeMails } = detail
  return (
    <Screen
      title={detail.fileName}
      subtitle={t(`imports.kinds.${kind}.title`)}
      footer={renderNextAction(detail)}>
      <ResultHero detail={detail} />
      {detail.status === 'applying' ? (
        <Callout tone="neutral" icon="time-outline" text={t('imports.apply.running')} />
      ) : (
        <>
          <ImportEffectsView detail={detail} />
          {welcomeMails.recipientCount > 0 && <WelcomeMailCard progress={welcomeMails} />}
          <Card className="!py-1.5">
            <ListRow
              icon={IMPORT_KIND_ICONS[kind]}
              title={t(`imports.kinds.${kind}.view`)}
              subtitle={t(`imports.kinds.${kind}.viewBody`)}
              onPress={() => navigation.navigate(kind === 'people' ? 'People' : 'Companies')}
            />
          </Card>
        </>
      )}
    </Screen>
  )
}
