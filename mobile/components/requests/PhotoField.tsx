import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Icon } from '@/components/common/Icon'
import { Photo } from '@/components/common/Photo'
import { PhotoPicker } from '@/components/common/PhotoPicker'
import { Text } from '@/components/common/Text'
import type { PhotoReference } from '@/hooks/photos'
import { useRuntime } from '@/hooks/runtime'

type Props = {
  /** The id of a local photo. */
  value: string | null | undefined
  onChange: (photoId: string | null) => void
  /** Shown while `value` is null. */
  fallback?: PhotoReference | null
}

export function PhotoField({ value, onChange, fallback }: Props): ReactNode {
  const { t } = useTranslation()
  const { files } = useRuntime().services
  const photo = value ? { localId: value } : fallback

  function removePhoto(): void {
    onChange(null)
    if (value) void files.deleteLocalPhoto(value)
  }

  if (photo) {
    return (
      <View className="flex-row flex-wrap items-center gap-2">
        <Photo photo={photo} width={112} height={84} />
        <Button
          isCompact
          variant="destructiveLink"
          label={t('common.photo.remove')}
          onPress={removePhoto}
        />
      </View>
    )
  }
  return (
    <PhotoPicker onPick={({ id }) => onChange(id)}>
      {(openPicker) => (
        <Pressable
          role="button"
          onPress={openPicker}
          className="min-h-[54px] flex-row items-center justify-center gap-2 rounded-2xl border border-dashed border-field px-4 active:opacity-70">
          <Icon name="camera-outline" />
          <Text variant="strong" className="shrink">
            {t('common.photo.add')}
          </Text>
        </Pressable>
      )}
    </PhotoPicker>
  )
}
