import { CODE_LIFETIME_MINUTES } from '@oriel/contract/auth/schemas'
import type { Locale } from '@oriel/contract/fields'

import type { Mail } from '../../lib/mailer'

export function getSignInCodeMail(code: string): Record<Locale, Omit<Mail, 'to'>> {
  return {
    en: {
      subject: `${code} is your Oriel sign-in code`,
      text:
        `Your Oriel sign-in code is ${code}\n\n` +
        `It works once, for ${CODE_LIFETIME_MINUTES} minutes. ` +
        'If you did not ask for it, you can ignore this e-mail.'
    },
    de: {
      subject: `${code} ist Ihr Oriel-Anmeldecode`,
      text:
        `Ihr Oriel-Anmeldecode lautet ${code}\n\n` +
        `Er gilt einmal, für ${CODE_LIFETIME_MINUTES} Minuten. ` +
        'Wenn Sie ihn nicht angefordert haben, können Sie diese E-Mail ignorieren.'
    }
  }
}
