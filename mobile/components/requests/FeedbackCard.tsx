import { REQUEST_DESKS } from '@oriel/contract/requests/rules'
import { MAX_RATING } from '@oriel/contract/requests/inputs'
import type { RequestDetail } from '@oriel/contract/requests/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { useOpenRequestDraft } from '@/hooks/requests/requestForm'
import { useRequestMutation } from '@/hooks/requests/requests'
import { playHaptic } from '@/lib/device/haptics'
import { getRepeatPrefill } from '@/lib/requests/prefill'

type Props = { request: RequestDetail }

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1)

/** For the owner of a done request. */
export function FeedbackCard({ request }: Props): ReactNode {
  const { t } = useTranslation()
  const openDraft = useOpenRequestDraft()
  const update = useRequestMutation('rateRequest', { onSuccess: () => playHaptic('success') })
  const shownRating = update.isPending ? update.variables.body.rating : (request.rating ?? 0)
  const isFacilitiesWork = REQUEST_DESKS[request.type] === 'facilities'
  const hasFollowUp = request.linkedRequests.some(
    ({ followUpOfId, status }) => followUpOfId === request.id && status !== 'cancelled'
  )

  function openFollowUp(): void {
    openDraft(`follow-up-${request.number}`, {
      ...getRepeatPrefill(request),
      details: '',
      followUpOfId: request.id
    })
  }

  return (
    <Card variant="soft" className="items-center gap-1">
      <Text variant="strong">
        {t(request.rating ? 'requests.feedback.thanks' : 'requests.feedback.question')}
      </Text>
      <View role="radiogroup" aria-label={t('requests.feedback.question')} className="flex-row">
        {RATINGS.map((rating) => (
          <Pressable
            key={rating}
            role="radio"
            aria-checked={rating === shownRating}
            aria-label={t('requests.feedback.stars', { rating, max: MAX_RATING })}
            onPress={() => update.mutate({ params: { id: request.id }, body: { rating } })}
            className="h-11 w-11 items-center justify-center active:opacity-60">
            <Icon name={rating <= shownRating ? 'star' : 'star-outline'} size={28} color="brass" />
          </Pressable>
        ))}
      </View>
      {!hasFollowUp && (
        <Button
          isCompact
          variant="secondary"
          label={t(
            isFacilitiesWork ? 'requests.feedback.notFixed' : 'requests.feedback.notResolved'
          )}
          onPress={openFollowUp}
        />
      )}
    </Card>
  )
}
