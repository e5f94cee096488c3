import { REQUEST_DESKS } from '@oriel/contract/requests/rules'
import { REQUEST_TYPES, type RequestType } from '@oriel/contract/requests/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { Icon } from '@/components/common/Icon'
import { ListRow } from '@/components/common/ListRow'
import { OptionSheet } from '@/components/common/OptionSheet'
import { REQUEST_TYPE_ICONS } from '@/constants/requests'

type Props = { value: RequestType; onChange: (type: RequestType) => void }

export function RequestTypeField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const typeName = t(`requests.types.${value}.name`)
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('requests.form.type')}: ${typeName}`}
        onPress={() => setIsOpen(true)}
        className="rounded-2xl bg-soft px-3.5 py-1 active:opacity-70">
        <ListRow
          leading={<Avatar icon={REQUEST_TYPE_ICONS[value]} />}
          title={typeName}
          subtitle={t('requests.form.handledBy', {
            desk: t(`common.desks.${REQUEST_DESKS[value]}`)
          })}
          trailing={<Icon name="chevron-down" size={18} color="muted" />}
        />
      </Pressable>
      {isOpen && (
        <OptionSheet
          title={t('requests.form.type')}
          options={REQUEST_TYPES.map((type) => ({
            value: type,
            icon: REQUEST_TYPE_ICONS[type],
            title: t(`requests.types.${type}.name`),
            subtitle: t(`requests.types.${type}.hint`)
          }))}
          value={value}
          onChange={(type) => type !== value && onChange(type)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
