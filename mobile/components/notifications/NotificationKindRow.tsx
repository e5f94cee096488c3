import type { NotificationKind } from '@oriel/contract/notifications/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { SwitchRow } from '@/components/common/SwitchRow'
import { NOTIFICATION_KIND_ICONS } from '@/constants/notifications'
import { useSetNotificationSetting } from '@/hooks/notifications'
import { useCurrentUser } from '@/hooks/session'

type Props = { kind: NotificationKind; isMuted: boolean }

export function NotificationKindRow({ kind, isMuted }: Props): ReactNode {
  const { t } = useTranslation()
  const { mutate, isPending, variables } = useSetNotificationSetting()
  const context = useCurrentUser().role === 'staff' ? 'staff' : undefined
  return (
    <SwitchRow
      icon={NOTIFICATION_KIND_ICONS[kind]}
      title={t(`notifications.kinds.${kind}`)}
      subtitle={t(`notifications.kindHints.${kind}`, { context })}
      value={!(isPending ? variables.body.isMuted : isMuted)}
      onChange={(isEnabled) => mutate({ params: { kind }, body: { isMuted: !isEnabled } })}
    />
  )
}
