import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, View } from 'react-native'

import { Sheet } from '@/components/common/Sheet'
import { TextLink } from '@/components/common/TextLink'

import type { CheckoutSheetProps } from './CheckoutSheet'

/** The frame has the provider's origin, so the app cannot read the card. */
export function CheckoutSheet({ url, onClose }: CheckoutSheetProps): ReactNode {
  const { t } = useTranslation()
  return (
    <Sheet
      title={t('payments.checkout.title')}
      subtitle={t('payments.checkout.subtitle')}
      onClose={onClose}
      footer={
        // Some banks refuse to show their confirmation page in a frame.
        <View className="items-center">
          <TextLink
            label={t('payments.checkout.openInTab')}
            onPress={() => void Linking.openURL(url)}
          />
        </View>
      }>
      <View className="-mx-5">
        <iframe
          title={t('payments.checkout.title')}
          src={url}
          allow="payment"
          sandbox="allow-forms allow-popups allow-same-origin allow-scripts"
          style={{ border: 0, height: 520, width: '100%' }}
        />
      </View>
    </Sheet>
  )
}
