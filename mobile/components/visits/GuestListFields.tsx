import { MAX_GROUP_SIZE, type Visit } from '@oriel/contract/visits/schemas'
import { Fragment, type ReactNode } from 'react'
import { useFieldArray, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { FormTextField } from '@/components/common/FormTextField'
import { IconButton } from '@/components/common/IconButton'
import { Text } from '@/components/common/Text'
import { useCurrentUser } from '@/hooks/session'
import { useFormatter } from '@/hooks/tower'
import { type InviteFormState, toVisitor } from '@/hooks/visits/inviteForm'
import { useVisits } from '@/hooks/visits/visits'

import { VisitorFields } from './VisitorFields'

type Props = { form: InviteFormState }

const MAX_SUGGESTIONS = 5

/** Returns the latest visit of each of the user's recent guests, except for `excludedNames`. */
function useRecentGuests(excludedNames: string[]): Visit[] {
  const { today } = useFormatter()
  const pastVisits =
    useVisits({ view: 'past', date: today, userId: useCurrentUser().id }).data ?? []
  const names = pastVisits.map(({ visitorName }) => visitorName)
  return pastVisits
    .filter(({ visitorName }, index) => names.indexOf(visitorName) === index)
    .filter(({ visitorName, erasedAt }) => !erasedAt && !excludedNames.includes(visitorName))
    .slice(0, MAX_SUGGESTIONS)
}

export function GuestListFields({ form: { control } }: Props): ReactNode {
  const { t } = useTranslation()
  const { fields, append, update, remove } = useFieldArray({ control, name: 'visitors' })
  const visitors = useWatch({ control, name: 'visitors' })
  const recentGuests = useRecentGuests(visitors.map(({ visitorName }) => visitorName))

  function addEmptyGuest(): void {
    append({ ...toVisitor(), visitorCompany: visitors.at(-1)?.visitorCompany })
  }

  function addRecentGuest(visit: Visit): void {
    const emptyIndex = visitors.findIndex(({ visitorName }) => visitorName === '')
    if (emptyIndex === -1) append(toVisitor(visit))
    else update(emptyIndex, toVisitor(visit))
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          {fields.length > 1 && (
            <View className="-mb-3 -mr-2 flex-row items-center justify-between">
              <Text role="heading" aria-level={2} variant="section">
                {t('visits.invite.guest', { number: index + 1 })}
              </Text>
              <IconButton
                icon="close"
                color="muted"
                label={t('visits.invite.removeGuest', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            </View>
          )}
          <VisitorFields
            control={control}
            paths={{
              name: `visitors.${index}.visitorName`,
              company: `visitors.${index}.visitorCompany`,
              plate: `visitors.${index}.plate`
            }}
          />
          <FormTextField
            control={control}
            name={`visitors.${index}.visitorEmail`}
            label={t('visits.fields.email')}
            placeholder={t('visits.fields.optional')}
            hint={index === 0 ? t('visits.fields.emailHint') : undefined}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
          />
        </Fragment>
      ))}
      {fields.length < MAX_GROUP_SIZE && (
        <View className="-my-1">
          <ChipRow>
            <Chip icon="add" label={t('visits.invite.addGuest')} onPress={addEmptyGuest} />
            {recentGuests.map((visit) => (
              <Chip
                key={visit.id}
                icon="repeat"
                label={visit.visitorName}
                onPress={() => addRecentGuest(visit)}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </>
  )
}
