import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { PhotoReference } from '@/hooks/photos'

import { IconButton } from './IconButton'
import { ModalLayer } from './ModalLayer'
import { PhotoImage } from './PhotoImage'

type Props = { photo: PhotoReference; width: number; height: number }

/** A thumbnail that opens the full-screen view. */
export function Photo({ photo, width, height }: Props): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const [isOpen, setIsOpen] = useState(false)
  const closeViewer = (): void => setIsOpen(false)
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('common.photo.open')}
        onPress={() => setIsOpen(true)}
        className="max-w-full overflow-hidden rounded-xl bg-line active:opacity-80"
        style={{ width, height }}>
        <PhotoImage photo={photo} size="thumbnail" />
      </Pressable>
      {isOpen && (
        <ModalLayer label={t('common.photo.label')} onClose={closeViewer}>
          <StatusBar style="light" />
          <View
            className="flex-1 bg-hero"
            style={{ paddingTop: insets.top, paddingBottom: insets.bottom + 16 }}>
            <View className="items-end p-2">
              <IconButton
                icon="close"
                color="on-hero"
                label={t('common.close')}
                onPress={closeViewer}
              />
            </View>
            <PhotoImage photo={photo} size="full" />
          </View>
        </ModalLayer>
      )}
    </>
  )
}
