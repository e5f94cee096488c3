import type { Locale } from '@oriel/contract/fields'
import type { Desk } from '@oriel/contract/roles'

import type { Mail } from '../../lib/mailer'
import { DESK_LABELS, getMessageAlertText } from '../chat/texts'

type UnreadReplies = {
  desk: Desk
  replies: { senderName: string; body: string; photoId: string | null }[]
  conversationUrl: string
}

export function getUnreadReplyMail({
  desk,
  replies,
  conversationUrl
}: UnreadReplies): Record<Locale, Omit<Mail, 'to'>> {
  const texts = replies.map(({ senderName, body, photoId }) =>
    getMessageAlertText({
      senderName,
      desk,
      companyName: null,
      preview: body,
      hasImage: photoId !== null
    })
  )
  const quoteReplies = (locale: Locale): string =>
    texts.map((text) => `${text[locale].title}\n${text[locale].body}`).join('\n\n')
  return {
    en: {
      subject: `Unread message from ${DESK_LABELS.en[desk]}`,
      text:
        `${quoteReplies('en')}\n\nReply in Oriel: ${conversationUrl}\n\n` +
        'You get this e-mail because Oriel cannot notify you on a phone. ' +
        'To stop these e-mails, switch off Messages under More > Notifications.'
    },
    de: {
      subject: `Ungelesene Nachricht: ${DESK_LABELS.de[desk]}`,
      text:
        `${quoteReplies('de')}\n\nIn Oriel antworten: ${conversationUrl}\n\n` +
        'Sie erhalten diese E-Mail, weil Oriel Ihnen keine Mitteilung aufs Telefon senden kann. ' +
        'Zum Abbestellen schalten Sie „Nachrichten“ unter Mehr > Mitteilungen aus.'
    }
  }
}
