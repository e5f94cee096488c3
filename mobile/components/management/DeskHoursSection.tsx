import type { WeeklyHours } from '@oriel/contract/openingHours'
import { type Desk, DESKS } from '@oriel/contract/roles'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { Sheet } from '@/components/common/Sheet'
import { WeeklyHoursField } from '@/components/common/WeeklyHoursField'
import { DESK_ICONS } from '@/constants/icons'
import { useManagementMutation } from '@/hooks/management'
import { useFormatter } from '@/hooks/tower'
import { formatWeekdays } from '@/lib/management/formats'
import { joinDetails } from '@/lib/text'

type Props = { deskHours: Record<Desk, WeeklyHours> }
type SheetProps = { desk: Desk; storedHours: WeeklyHours; onClose: () => void }

function DeskHoursSheet({ desk, storedHours, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation()
  const [hours, setHours] = useState(storedHours)
  const update = useManagementMutation('updateTowerSettings', { onSuccess: onClose })
  return (
    <Sheet
      title={t(`common.desks.${desk}`)}
      subtitle={t('management.tower.deskHours')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={update.isPending}
          onPress={() => update.mutate({ body: { deskHours: { [desk]: hours } } })}
        />
      }>
      <WeeklyHoursField value={hours} onChange={setHours} />
    </Sheet>
  )
}

export function DeskHoursSection({ deskHours }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const [editedDesk, setEditedDesk] = useState<Desk>()
  return (
    <Section title={t('management.tower.deskHours')}>
      <RowGroup>
        {DESKS.map((desk) => (
          <ListRow
            key={desk}
            icon={DESK_ICONS[desk]}
            title={t(`common.desks.${desk}`)}
            subtitle={joinDetails(
              formatWeekdays(formatter, deskHours[desk].weekdays),
              formatter.formatHours(deskHours[desk])
            )}
            onPress={() => setEditedDesk(desk)}
          />
        ))}
      </RowGroup>
      {editedDesk && (
        <DeskHoursSheet
          desk={editedDesk}
          storedHours={deskHours[editedDesk]}
          onClose={() => setEditedDesk(undefined)}
        />
      )}
    </Section>
  )
}
