import { getDefaultWindow, validateArrivalWindow } from '@oriel/contract/visits/rules'
import { type Visit, visitGroupInputSchema, type Visitor } from '@oriel/contract/visits/schemas'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { createId } from '@/lib/device/createId'
import { playHaptic } from '@/lib/device/haptics'
import { showToast } from '@/lib/toast'

import { type SchemaForm, useSchemaForm } from '../forms'
import { useAppNavigation } from '../navigation'
import { useRuntime } from '../runtime'
import { useCurrentUser } from '../session'
import { useFormatter } from '../tower'
import { useCacheVisit, useVisitMutation } from './visits'

// The host's name is a form value, so that a restored draft can show it.
const inviteFormSchema = visitGroupInputSchema.extend({ hostName: z.string() })

export type InviteFormState = SchemaForm<
  z.input<typeof inviteFormSchema>,
  z.output<typeof inviteFormSchema>
>

/** Returns `visit`'s guest as form values, or an empty guest. */
export function toVisitor(visit?: Visit): Visitor {
  const { visitorName = '', visitorCompany = '', visitorEmail = null, plate = null } = visit ?? {}
  return { visitorName, visitorCompany, visitorEmail, plate }
}

export function useInviteForm(previousVisit?: Visit): {
  form: InviteFormState
  submitForm: () => void
  isPending: boolean
} {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const user = useCurrentUser()
  const { clock } = useRuntime()
  const { timeZone, today } = useFormatter()
  const cacheVisit = useCacheVisit()
  const [id] = useState(createId)
  const form = useSchemaForm(inviteFormSchema, {
    draftKey: `visit-invite:${previousVisit?.id ?? 'new'}`,
    defaultValues: {
      ...getDefaultWindow(clock.now(), timeZone),
      hostId: user.id,
      hostName: user.name,
      visitors: [toVisitor(previousVisit)]
    }
  })
  const create = useVisitMutation('createVisitGroup', {
    onError: form.showServerErrors,
    onSuccess({ items }) {
      form.clearDraft()
      items.forEach(cacheVisit)
      playHaptic('success')
      const isMailed = items.some((visit) => visit.id === id && visit.visitorEmail)
      navigation.replace('Visit', isMailed ? { visitId: id } : { visitId: id, action: 'share' })
      const recipients = items.flatMap(({ visitorEmail }) => visitorEmail ?? [])
      if (recipients.length === 0) return
      showToast({
        icon: 'mail-outline',
        title: t('visits.invite.mailed', { count: recipients.length }),
        body: recipients.join(', ')
      })
    }
  })

  const submitForm = form.handleSubmit(({ hostName, ...input }) => {
    if (form.showFieldErrors(validateArrivalWindow(input, today))) return
    create.mutate({ body: { ...input, id } })
  })

  return { form, submitForm, isPending: create.isPending }
}
