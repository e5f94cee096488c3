import type { Device } from '@oriel/contract/auth/schemas'
import Bowser from 'bowser'
import { and, desc, eq, gt, ne, type SQL, sql } from 'drizzle-orm'

import type { Context, UserDataHooks } from '../../context'
import { getRowOrNotFound } from '../../db/queries'
import { sessions } from '../../db/schema/auth'
import type { SessionViewer, Viewer } from '../../lib/viewer'
import { revokeSessions } from './sessions'

type SessionRow = typeof sessions.$inferSelect

function getSessionFilter(viewer: Viewer): SQL {
  return eq(sessions.userId, viewer.userId)
}

/** The phone app reports its model at sign-in. A browser is described by its user agent. */
function describeDevice({ deviceName, userAgent }: SessionRow): Pick<Device, 'name' | 'type'> {
  if (deviceName) return { name: deviceName, type: 'phone' }
  if (!userAgent) return { name: null, type: 'computer' }
  const { browser, os, platform } = Bowser.parse(userAgent)
  return {
    name: [browser.name, os.name].filter(Boolean).join(' · ') || null,
    type: platform.type === 'mobile' || platform.type === 'tablet' ? 'phone' : 'computer'
  }
}

/** Returns the viewer's unexpired sessions, most recently active first. */
export async function listDevices(
  { database }: Context,
  viewer: Viewer & { sessionId?: string },
  filter?: SQL
): Promise<Device[]> {
  const rows = await database
    .select()
    .from(sessions)
    .where(and(getSessionFilter(viewer), gt(sessions.expiresAt, sql`now()`), filter))
    .orderBy(desc(sessions.lastActiveAt), sessions.id)
  return rows.map((row) => ({
    id: row.id,
    ...describeDevice(row),
    lastActiveAt: row.lastActiveAt,
    isCurrent: row.id === viewer.sessionId
  }))
}

export async function getCurrentDevice(context: Context, viewer: SessionViewer): Promise<Device> {
  return getRowOrNotFound(await listDevices(context, viewer, eq(sessions.id, viewer.sessionId)))
}

export async function signOutDevice(context: Context, viewer: Viewer, id: string): Promise<void> {
  const device = getRowOrNotFound(await listDevices(context, viewer, eq(sessions.id, id)))
  await revokeSessions(context, eq(sessions.id, device.id))
}

export function signOutOtherDevices(context: Context, viewer: SessionViewer): Promise<void> {
  const isOtherSession = ne(sessions.id, viewer.sessionId)
  return revokeSessions(context, sql`${getSessionFilter(viewer)} and ${isOtherSession}`)
}

export const deviceUserData: UserDataHooks = {
  name: 'devices',
  async exportData(context, viewer) {
    const devices = await listDevices(context, viewer)
    return devices.map(({ name, lastActiveAt }) => ({ name, lastActiveAt }))
  },
  eraseData: (context, userId) => revokeSessions(context, eq(sessions.userId, userId))
}
