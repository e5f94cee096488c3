import type { PhotoSize } from '@oriel/contract/photos/routes'
import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { type PhotoReference, usePhotoSource } from '@/hooks/photos'

type Props = { photo: PhotoReference; size: PhotoSize }

/** Fills its parent. A thumbnail is cropped to it, and the full size is shown whole. */
export default function PhotoImageView({ photo, size }: Props): ReactNode {
  const { t } = useTranslation()
  const source = usePhotoSource(photo, size).data
  return (
    <Image
      accessibilityLabel={t('common.photo.label')}
      source={source}
      recyclingKey={source?.uri}
      contentFit={size === 'full' ? 'contain' : 'cover'}
      style={{ flex: 1 }}
    />
  )
}
