import { createTransport } from 'nodemailer'

import type { Settings } from './settings'

/** Plain text only, so that user text needs no escaping. */
export type Mail = {
  to: string
  subject: string
  text: string
  attachments?: { filename: string; contentType: string; content: Buffer | string }[]
}

export type Mailer = {
  /** Rejects if the mail server did not accept the message. */
  send: (mail: Mail) => Promise<void>
  close: () => void
}

const SMTP_TIMEOUT_MS = 15_000

export function createSmtpMailer(settings: Settings): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    pool: true,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS
  })
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: settings.MAIL_FROM })
    },
    close: () => transport.close()
  }
}
