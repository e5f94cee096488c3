import { zodResolver } from '@hookform/resolvers/zod'
import { ApiError } from '@oriel/contract/errors'
import { type FieldErrors, getFieldErrorCode } from '@oriel/contract/validation'
import { useEffect } from 'react'
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn
} from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'

import { draftActions } from '@/lib/store/draftsSlice'
import { showSuccessToast } from '@/lib/toast'

import type { MutationCallbacks } from './api'
import { useAppNavigation } from './navigation'
import { useRuntime } from './runtime'

export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<
  Input,
  unknown,
  Output
> & {
  /** Shows each error under its field. Returns true if the form has at least one of the fields. */
  showFieldErrors: (fields: FieldErrors) => boolean
  /** A mutation's `onError`: shows the server's field errors. */
  showServerErrors: (error: Error) => boolean
  clearDraft: () => void
}

/** A form that validates with a contract schema. With `draftKey`, its values are kept as a draft. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  { defaultValues, draftKey }: { defaultValues: NoInfer<DefaultValues<Input>>; draftKey?: string }
): SchemaForm<Input, Output> {
  const { store } = useRuntime()
  const draft = draftKey ? (store.getState().drafts[draftKey] as object | undefined) : undefined
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: getFieldErrorCode }),
    defaultValues: { ...defaultValues, ...draft }
  })

  useEffect(() => {
    if (!draftKey) return undefined
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        // The store freezes what it is given, and the form mutates its own values.
        const value: unknown = JSON.parse(JSON.stringify(values))
        store.dispatch(draftActions.saved({ key: draftKey, value }))
      }
    })
  }, [form, store, draftKey])

  function showFieldErrors(fields: FieldErrors): boolean {
    const entries = Object.entries(fields) as [Path<Input>, string][]
    const ownEntries = entries.filter(([name]) => form.getValues(name) !== undefined)
    for (const [name, message] of ownEntries) form.setError(name, { message })
    return ownEntries.length > 0
  }

  return {
    ...form,
    showFieldErrors,
    showServerErrors: (error) => error instanceof ApiError && showFieldErrors(error.fields ?? {}),
    clearDraft() {
      if (draftKey) store.dispatch(draftActions.cleared(draftKey))
    }
  }
}

/** The callbacks of a mutation that saves `form`. `onSaved` defaults to going back. */
export function useSaveCallbacks(
  form: { showServerErrors: (error: Error) => boolean; clearDraft: () => void },
  onSaved?: () => void
): MutationCallbacks<unknown, unknown> {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  return {
    onError: form.showServerErrors,
    onSuccess() {
      form.clearDraft()
      if (onSaved) onSaved()
      else navigation.goBack()
      showSuccessToast(t('common.saved'))
    }
  }
}
