import { authRoutes } from '@oriel/contract/auth/routes'

import type { MailStandIn } from '../../dev/server/standIns/mail'
import { TEST_LOGINS } from '../../dev/server/testLogins'
import { createTestClient } from './testClient'

export function createSignInHelpers(url: string, mailStandIn: MailStandIn) {
  const signedOut = createTestClient(url)
  const clientsByLogin = new Map()

  function getSignInCode(email: string) {
    const mail = mailStandIn.messages.find(
      ({ to, subject }) => to === email && /^\d{6} /.test(subject)
    )
    return mail.subject.slice(0, 6)
  }

  /** Starts a new session. `login` is a key of TEST_LOGINS or an e-mail address. */
  async function signIn(login: string) {
    const email = TEST_LOGINS[login] ?? login
    await signedOut.call(authRoutes.requestCode, { body: { email } })
    const body = { email, code: getSignInCode(email) }
    return createTestClient(url, await signedOut.call(authRoutes.verifyCode, { body }))
  }

  /** Like `signIn`, with one shared session per login. */
  function getClient(login: string): ReturnType<typeof signIn> {
    if (!clientsByLogin.has(login)) clientsByLogin.set(login, signIn(login))
    return clientsByLogin.get(login)
  }

  return {
    signedOut,
    getSignInCode,
    signIn,
    getClient,
    signInAll: (logins: string[]) => Promise.all(logins.map(getClient))
  }
}
