import { ApiError } from '@oriel/contract/errors'
import { paymentRoutes } from '@oriel/contract/payments/routes'
import { isLivePayment, type Payment } from '@oriel/contract/payments/schemas'
import { useEffect, useEffectEvent, useState } from 'react'

import { playHaptic } from '@/lib/device/haptics'
import { getRouteKey } from '@/lib/query/RouteCache'

import { useAction } from './api'
import { useAppNavigation } from './navigation'
import { usePayment } from './payments'
import { useRuntime } from './runtime'
import { useCurrentUser } from './session'

type CardPaymentOptions = {
  /** The newest payment towards the invoice or charge, as the screen's own query has it. */
  latestPayment: Payment | null | undefined
  startPayment: () => Promise<Payment>
  /** Replaces opening the receipt. */
  onPaid?: (payment: Payment) => void
}

export type CardPayment = {
  payment: Payment | undefined
  /** `checkout` is the provider's page, and `unfinished` offers to resume or cancel. */
  sheet: 'checkout' | 'unfinished' | undefined
  setSheet: (sheet: CardPayment['sheet']) => void
  pay: () => void
  cancel: () => void
  isStarting: boolean
  isCancelling: boolean
}

/** Follows a card payment from Pay to its result. Call it where it stays mounted once paid. */
export function useCardPayment({
  latestPayment,
  startPayment,
  onPaid
}: CardPaymentOptions): CardPayment {
  const { api, cache } = useRuntime()
  const navigation = useAppNavigation()
  const user = useCurrentUser()
  const [sheet, setSheet] = useState<CardPayment['sheet']>()
  // The user's own attempts that this screen has seen unfinished, oldest first.
  const [attemptIds, setAttemptIds] = useState<string[]>([])
  const isOwnLiveAttempt = latestPayment?.createdBy === user.id && isLivePayment(latestPayment)
  if (isOwnLiveAttempt && !attemptIds.includes(latestPayment.id)) {
    setAttemptIds([...attemptIds, latestPayment.id])
  }
  const attempt = usePayment(attemptIds.at(-1)).data

  // A conflict means that the screen is out of date. The toast still explains it.
  function refetchAfterConflict(error: Error): boolean {
    if (error instanceof ApiError && error.status === 409) void cache.invalidate([])
    return false
  }

  const start = useAction(() => startPayment(), {
    onSuccess(started) {
      const queryKey = getRouteKey(paymentRoutes.getPayment, { params: { id: started.id } })
      cache.queryClient.setQueryData(queryKey, started)
      setAttemptIds((ids) => [...ids, started.id])
      setSheet('checkout')
    },
    onError: refetchAfterConflict
  })

  const cancellation = useAction(
    async (id: string) => {
      await api.call(paymentRoutes.cancelPayment, { params: { id } })
      await cache.invalidate([])
    },
    { onSuccess: () => setSheet(undefined), onError: refetchAfterConflict }
  )

  const handleResult = useEffectEvent(() => {
    if (!attempt || !navigation.isFocused()) return
    if (attempt.status === 'declined') playHaptic('error')
    if (attempt.status !== 'captured') return
    playHaptic('success')
    if (onPaid) onPaid(attempt)
    else navigation.navigate('Receipt', { paymentId: attempt.id })
  })
  useEffect(() => handleResult(), [attempt?.id, attempt?.status])

  const isAttemptCurrent =
    attempt && (!latestPayment || isLivePayment(attempt) || latestPayment.id === attempt.id)
  const payment = isAttemptCurrent ? attempt : (latestPayment ?? undefined)
  return {
    payment,
    sheet,
    setSheet,
    pay: () => start.mutate(),
    cancel: () => payment && cancellation.mutate(payment.id),
    isStarting: start.isPending,
    isCancelling: cancellation.isPending
  }
}
