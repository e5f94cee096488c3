import type { Amenity } from '@oriel/contract/amenities/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { useOpenDeskChat } from '@/hooks/chat/conversations'
import { useAppNavigation } from '@/hooks/navigation'

import { getAccessType } from './accessType'

type Props = { amenity: Amenity }

export function AmenityActionButton({ amenity }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const openDeskChat = useOpenDeskChat()
  const accessType = getAccessType(amenity)
  const label = t(`amenities.access.${accessType}.action`)
  if (accessType === 'member' || accessType === 'membersOnly') {
    return (
      <Button
        label={label}
        icon={accessType === 'member' ? 'qr-code-outline' : undefined}
        onPress={() => navigation.navigate('Membership', { facility: amenity.kind })}
      />
    )
  }
  return (
    <Button
      label={label}
      icon="chatbubbles-outline"
      variant="secondary"
      onPress={() => openDeskChat(accessType === 'lease' ? 'reception' : 'management')}
    />
  )
}
