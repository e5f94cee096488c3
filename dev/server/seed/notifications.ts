import { randomBytes } from 'node:crypto'

import { sessions } from '@oriel/server/db/schema/auth'
import { conversations } from '@oriel/server/db/schema/chat'
import { replyMailPositions } from '@oriel/server/db/schema/notifications'
import { passkeys } from '@oriel/server/db/schema/passkeys'
import { users } from '@oriel/server/db/schema/people'
import { SESSION_LIFETIME_SECONDS } from '@oriel/server/features/auth/createAuth'
import { dismissPasskeyOffer } from '@oriel/server/features/passkeys/passkeys'
import { eq } from 'drizzle-orm'

import { TEST_LOGINS } from '../testLogins'
import { MINUTES_PER_DAY, type Seed } from './seed'

const APPLE_PASSWORDS_AAGUID = 'fbfc3007-154e-4ecc-8c0b-6e020557d7bd'
const GOOGLE_PASSWORDS_AAGUID = 'ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4'

const DEVICES: [email: string, deviceName: string, aaguid: string, idleMinutes: number][] = [
  [TEST_LOGINS.admin, 'iPhone 17 Pro', APPLE_PASSWORDS_AAGUID, 95],
  [TEST_LOGINS.admin, 'Pixel 10', GOOGLE_PASSWORDS_AAGUID, 6 * MINUTES_PER_DAY],
  [TEST_LOGINS.management, 'iPhone 16', APPLE_PASSWORDS_AAGUID, 40]
]

function createRandomKey(): string {
  return randomBytes(32).toString('base64url')
}

/** These sessions and passkeys only fill the lists. Nobody holds their keys. */
async function seedDevices(seed: Seed): Promise<void> {
  const { database } = seed.context
  for (const [email, deviceName, aaguid, idleMinutes] of DEVICES) {
    const viewer = seed.getViewer(email)
    const lastActiveAt = seed.getPastInstant(idleMinutes)
    // Better Auth revokes the sessions of an unverified address at its first sign-in.
    await database.update(users).set({ emailVerified: true }).where(eq(users.id, viewer.userId))
    await database.insert(sessions).values({
      userId: viewer.userId,
      token: createRandomKey(),
      deviceName,
      lastActiveAt,
      expiresAt: new Date(Date.now() + SESSION_LIFETIME_SECONDS * 1000)
    })
    await database.insert(passkeys).values({
      userId: viewer.userId,
      name: deviceName,
      aaguid,
      credentialID: createRandomKey(),
      publicKey: createRandomKey(),
      counter: 0,
      deviceType: 'multiDevice',
      backedUp: true,
      createdAt: new Date(seed.getPastInstant(idleMinutes + 40 * MINUTES_PER_DAY)),
      lastUsedAt: lastActiveAt
    })
    await dismissPasskeyOffer(seed.context, viewer)
  }
}

/** Keeps the seeded unread replies out of the mail page, where developers look for their code. */
async function markRepliesAsMailed({ context: { database } }: Seed): Promise<void> {
  await database
    .insert(replyMailPositions)
    .select(
      database
        .select({ conversationId: conversations.id, seq: conversations.lastSeq })
        .from(conversations)
    )
}

export async function seedNotifications(seed: Seed): Promise<void> {
  await seedDevices(seed)
  await markRepliesAsMailed(seed)
}
