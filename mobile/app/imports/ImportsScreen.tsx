import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Columns } from '@/components/common/Columns'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { VirtualList } from '@/components/common/VirtualList'
import { ImportHistoryRow } from '@/components/imports/ImportHistoryRow'
import { UploadCard } from '@/components/imports/UploadCard'
import { useImports } from '@/hooks/imports'

export default function ImportsScreen(): ReactNode {
  const { t } = useTranslation()
  const imports = useImports()
  return (
    <Screen title={t('imports.title')} query={imports} scrolls={false} width="wide">
      <VirtualList
        query={imports}
        renderItem={(item) => <ImportHistoryRow item={item} />}
        header={
          <View className="gap-4 pb-1">
            <Text color="muted">{t('imports.intro')}</Text>
            <Columns
              first={<UploadCard kind="companies" stepNumber={1} />}
              second={<UploadCard kind="people" stepNumber={2} />}
            />
            <Text role="heading" aria-level={2} variant="section" className="pt-2">
              {t('imports.history.title')}
            </Text>
          </View>
        }
        empty={<Text color="muted">{t('imports.history.empty')}</Text>}
      />
    </Screen>
  )
}
