import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, Platform } from 'react-native'

import { waitForModalDismissal } from '@/lib/device/modalDismissal'
import {
  type LocalPhoto,
  PermissionDeniedError,
  type PhotoSource,
  pickPhoto
} from '@/lib/device/pickPhoto'
import { showToast } from '@/lib/toast'

import { Callout } from './Callout'
import { ListRow } from './ListRow'
import { RowGroup } from './RowGroup'
import { Sheet } from './Sheet'

type Props = {
  onPick: (photo: LocalPhoto) => void
  children: (openPicker: () => void) => ReactNode
}

export function PhotoPicker({ onPick, children }: Props): ReactNode {
  const { t } = useTranslation()
  const [sheet, setSheet] = useState<'closed' | 'open' | 'denied'>('closed')

  async function pickFromSource(source: PhotoSource): Promise<void> {
    // On iOS, a nested sheet would stay above the system's picker.
    setSheet('closed')
    await waitForModalDismissal()
    try {
      const photo = await pickPhoto(source)
      if (photo) onPick(photo)
    } catch (error) {
      if (error instanceof PermissionDeniedError) setSheet('denied')
      else showToast({ icon: 'alert-circle-outline', title: t('common.errors.photo_unreadable') })
    }
  }

  function openPicker(): void {
    // A browser's file dialog offers the camera by itself.
    if (Platform.OS === 'web') void pickFromSource('library')
    else setSheet('open')
  }

  return (
    <>
      {children(openPicker)}
      {sheet !== 'closed' && (
        <Sheet title={t('common.photo.add')} onClose={() => setSheet('closed')}>
          <RowGroup>
            <ListRow
              icon="camera-outline"
              title={t('common.photo.camera')}
              onPress={() => void pickFromSource('camera')}
            />
            <ListRow
              icon="images-outline"
              title={t('common.photo.library')}
              onPress={() => void pickFromSource('library')}
            />
          </RowGroup>
          {sheet === 'denied' && (
            <Callout
              text={t('common.photo.denied')}
              action={{
                label: t('common.openSettings'),
                onPress: () => void Linking.openSettings()
              }}
            />
          )}
        </Sheet>
      )}
    </>
  )
}
