import { useIsFocused } from '@react-navigation/native'
import { type BarcodeSettings, CameraView, useCameraPermissions } from 'expo-camera'
import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppState, Linking, Platform, StyleSheet, View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { showErrorToast, showToast } from '@/lib/toast'

type Props = { onScan: (code: string) => void }

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] }

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-3xl border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-3xl border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-3xl border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-3xl border-b-4 border-r-4'
]

function CameraUnavailable({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="items-center gap-1.5 rounded-3xl bg-soft px-6 py-8">
      <Icon name="videocam-off-outline" size={36} />
      <Text variant="bar" className="mt-1 text-center">
        {title}
      </Text>
      <Text color="muted" className="mb-3 max-w-[320px] text-center">
        {t('visits.scanner.typeInstead')}
      </Text>
      {children}
    </View>
  )
}

export default function PassCamera({ onScan }: Props): ReactNode {
  const { t } = useTranslation()
  const isFocused = useIsFocused()
  const [permission, requestPermission, refreshPermission] = useCameraPermissions()
  const [hasFailed, setHasFailed] = useState(false)
  const isUndetermined = permission?.status === 'undetermined'

  useEffect(() => {
    if (isUndetermined) void requestPermission()
  }, [isUndetermined, requestPermission])

  // The user can grant the permission in the system's settings and come back.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission()
    })
    return () => subscription.remove()
  }, [refreshPermission])

  async function allowCamera(): Promise<void> {
    if (!permission?.canAskAgain) return Linking.openSettings()
    const { granted } = await requestPermission()
    // A browser remembers a refusal and repeats it without a prompt.
    if (!granted && Platform.OS === 'web') {
      showToast({ icon: 'videocam-off-outline', title: t('visits.scanner.blockedInBrowser') })
    }
  }

  if (permission && !permission.granted) {
    return (
      <CameraUnavailable title={t('visits.scanner.cameraDenied')}>
        <Button
          isCompact
          variant="secondary"
          label={t(permission.canAskAgain ? 'visits.scanner.allowCamera' : 'common.openSettings')}
          onPress={() => allowCamera().catch(showErrorToast)}
        />
      </CameraUnavailable>
    )
  }
  if (hasFailed) {
    return (
      <CameraUnavailable title={t('visits.scanner.cameraFailed')}>
        <Button
          isCompact
          variant="secondary"
          label={t('common.retry')}
          onPress={() => setHasFailed(false)}
        />
      </CameraUnavailable>
    )
  }
  return (
    <View className="aspect-square w-full max-w-[544px] items-center justify-center gap-4 self-center overflow-hidden rounded-3xl bg-hero px-4 pt-6">
      {/* A covered screen stays mounted, and must release the camera. */}
      {permission?.granted && isFocused && (
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={BARCODE_SETTINGS}
          onBarcodeScanned={({ data }) => onScan(data)}
          onMountError={() => setHasFailed(true)}
        />
      )}
      <View className="aspect-square w-[66%]">
        {CORNER_CLASSES.map((classes) => (
          <View key={classes} className={`absolute h-11 w-11 border-on-hero ${classes}`} />
        ))}
      </View>
      <View className="rounded-2xl bg-hero px-3.5 py-1.5">
        <Text variant="label" color="on-hero" maxFontSizeMultiplier={1.2} className="text-center">
          {t('visits.scanner.aim')}
        </Text>
      </View>
    </View>
  )
}
