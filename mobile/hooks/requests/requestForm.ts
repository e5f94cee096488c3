import { MIN_PASSENGERS } from '@oriel/contract/requests/inputs'
import { validatePreferredTime } from '@oriel/contract/requests/rules'
import type { RequestType } from '@oriel/contract/requests/schemas'
import { useEffect } from 'react'
import type { Control } from 'react-hook-form'

import { createId } from '@/lib/device/createId'
import { playHaptic } from '@/lib/device/haptics'
import {
  type RequestFormOutput,
  requestFormSchema,
  type RequestFormValues,
  tenantSchema
} from '@/lib/requests/formSchema'
import { draftActions } from '@/lib/store/draftsSlice'

import { type SchemaForm, useSchemaForm } from '../forms'
import { useAppNavigation } from '../navigation'
import { useRequestPushPermissionOnce } from '../notificationPermission'
import { useRequestMutation } from './requests'
import { useRuntime } from '../runtime'
import { useCurrentUser } from '../session'

export type RequestFormControl = Control<RequestFormValues, unknown, RequestFormOutput>

type RequestFormState = {
  form: SchemaForm<RequestFormValues, RequestFormOutput>
  isSubmitting: boolean
  changeType: (type: RequestType) => void
  resetForm: () => void
  submitForm: (unitId: string | undefined) => void
}

const TYPE_SPECIFIC_DEFAULTS = {
  passengers: MIN_PASSENGERS,
  destination: '',
  bay: '',
  isUrgent: false
}

function getDraftKey(draftId: string): string {
  return `requests.form.${draftId}`
}

/** Opens the form on the draft `draftId`, which starts from `values` unless it already exists. */
export function useOpenRequestDraft(): (
  draftId: string,
  values: Partial<RequestFormValues>
) => void {
  const navigation = useAppNavigation()
  const { store } = useRuntime()
  return (draftId, values) => {
    const key = getDraftKey(draftId)
    if (!store.getState().drafts[key]) {
      store.dispatch(draftActions.saved({ key, value: { ...values, id: createId() } }))
    }
    navigation.navigate('NewRequest', { draftId })
  }
}

export function useRequestForm(draftId: string, initialType: RequestType): RequestFormState {
  const navigation = useAppNavigation()
  const { clock } = useRuntime()
  const user = useCurrentUser()
  const requestPushPermission = useRequestPushPermissionOnce()

  function createDefaultValues(): Partial<RequestFormValues> {
    return {
      ...TYPE_SPECIFIC_DEFAULTS,
      id: createId(),
      tenant: user.role === 'staff' ? null : tenantSchema.parse(user),
      type: initialType,
      title: '',
      details: '',
      preferredAt: null,
      photoId: null
    }
  }

  const form = useSchemaForm(requestFormSchema, {
    defaultValues: createDefaultValues(),
    draftKey: getDraftKey(draftId)
  })
  // The draft's `id` may belong to a request whose response was lost. A retry returns that request,
  // so a draft that is rewritten under another title needs a new `id`.
  const { subscribe, setValue } = form
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name }) {
          if (name === 'title') setValue('id', createId())
        }
      }),
    [subscribe, setValue]
  )

  const creation = useRequestMutation('createRequest', {
    onSuccess({ id }) {
      form.clearDraft()
      playHaptic('success')
      requestPushPermission()
      // The user may have left the form, and a double tap succeeds twice.
      if (navigation.isFocused()) navigation.replace('Request', { requestId: id })
    },
    onError: form.showServerErrors
  })

  return {
    form,
    isSubmitting: creation.isPending,
    changeType: (type) => form.reset({ ...form.getValues(), ...TYPE_SPECIFIC_DEFAULTS, type }),
    resetForm: () => form.reset(createDefaultValues()),
    submitForm: (unitId) =>
      void form.handleSubmit(({ tenant, ...input }) => {
        if (form.showFieldErrors(validatePreferredTime(input.preferredAt, clock.now()))) return
        creation.mutate({ body: { ...input, tenantId: tenant?.id, unitId } })
      })()
  }
}
