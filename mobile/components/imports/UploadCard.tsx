import type { ImportKind } from '@oriel/contract/imports/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { Text } from '@/components/common/Text'
import { TextLink } from '@/components/common/TextLink'
import { useImportUpload, useTemplateDownload } from '@/hooks/imports'
import { useAppNavigation } from '@/hooks/navigation'

import { SheetDrawing } from './SheetDrawing'
import { UploadButton } from './UploadButton'

type Props = { kind: ImportKind; stepNumber: number }

export function UploadCard({ kind, stepNumber }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const upload = useImportUpload({ kind }, (importId) =>
    navigation.navigate('Import', { importId })
  )
  const downloadTemplate = useTemplateDownload(kind, t(`imports.kinds.${kind}.templateName`))
  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="small" color="muted">
            {t('imports.step', { stepNumber })}
          </Text>
          <TextLink label={t('imports.template')} onPress={downloadTemplate} />
        </View>
        <Text role="heading" aria-level={2} variant="bar" className="pointer-events-none">
          {t(`imports.kinds.${kind}.title`)}
        </Text>
      </View>
      <SheetDrawing kind={kind} />
      <Text variant="small" color="muted">
        {t(`imports.kinds.${kind}.body`)}
      </Text>
      <UploadButton upload={upload} label={t(`imports.kinds.${kind}.upload`)} variant="secondary" />
    </Card>
  )
}
