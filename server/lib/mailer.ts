import { createHash, randomUUID } from 'node:crypto'

import { createTransport } from 'nodemailer'

import type { Settings } from './settings'

/** Plain text only, so that user text needs no escaping. */
export type Mail = {
  to: string
  subject: string
  text: string
  attachments?: { filename: string; contentType: string; content: Buffer | string }[]
  /** Mails with the same key and recipient get one Message-ID, so a mailbox can drop a repeat. */
  idempotencyKey?: string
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
    async send({ idempotencyKey = randomUUID(), ...mail }) {
      const digest = createHash('sha256').update(`${idempotencyKey} ${mail.to}`).digest('base64url')
      const messageId = `<${digest}@${new URL(settings.PUBLIC_URL).hostname}>`
      await transport.sendMail({ ...mail, messageId, from: settings.MAIL_FROM })
    },
    close: () => transport.close()
  }
}
