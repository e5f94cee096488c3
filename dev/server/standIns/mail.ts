import { simpleParser } from 'mailparser'
import { SMTPServer, type SMTPServerDataStream } from 'smtp-server'

import { listenOnLoopback } from '../ports'
import { registerLogPage } from './logPage'
import type { StandIn } from './standIn'

export type ReceivedMail = {
  messageId?: string
  to: string
  subject: string
  text: string
  attachments: { filename?: string; contentType: string; base64: string }[]
}

export type MailStandIn = StandIn & {
  /** Newest first. */
  messages: ReceivedMail[]
}

async function parseMail(
  stream: SMTPServerDataStream,
  recipients: string[]
): Promise<ReceivedMail> {
  const { messageId, subject = '', text = '', attachments } = await simpleParser(stream)
  return {
    messageId,
    to: recipients.join(', '),
    subject,
    text,
    attachments: attachments.map(({ filename, contentType, content }) => ({
      filename,
      contentType,
      base64: content.toString('base64')
    }))
  }
}

export async function startMailStandIn(): Promise<MailStandIn> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_address, _session, respond) =>
      respond(
        standIn.isAvailable ? null : Object.assign(new Error('Try later'), { responseCode: 451 })
      ),
    onData(stream, { envelope }, respond) {
      const recipients = envelope.rcptTo.map(({ address }) => address)
      parseMail(stream, recipients).then((mail) => {
        standIn.messages.unshift(mail)
        respond()
      }, respond)
    }
  })
  // A client that is killed resets its connection, which must not end this process.
  smtpServer.on('error', (error) => console.warn(`SMTP stand-in: ${error.message}`))
  const port = await listenOnLoopback(smtpServer.server)

  const standIn: MailStandIn = {
    messages: [],
    isAvailable: true,
    environment: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'Oriel <oriel@tower.example>' },
    pagePath: '/dev/mail',
    registerPages: (app) =>
      registerLogPage(app, {
        path: standIn.pagePath,
        title: 'Mail',
        items: standIn.messages,
        toEntry: ({ to, subject, text, attachments }) => ({
          heading: subject,
          detail: [`To ${to}`, ...attachments.map(({ filename }) => filename)].join(' · '),
          text
        })
      }),
    stop: () => new Promise((resolve) => smtpServer.close(resolve))
  }
  return standIn
}
