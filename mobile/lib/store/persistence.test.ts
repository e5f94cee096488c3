import { createMemoryStorage } from '@oriel/test/standIns/device'
import { expect, test } from 'vitest'

import { loadState } from './persistence'

// These are the records that release 1.0.0 writes. Every later release must read them.
const FORMAT_1_RECORDS = {
  'oriel.v1.session': '{"user":null,"ownerId":"u1","isRevocationPending":false}',
  'oriel.v1.preferences': '{"appearance":"dark","locale":"de"}',
  'oriel.v1.user.u1.draft.chat.c1': '{"body":"bay 12"}',
  'oriel.v1.user.u1.outbox.m2':
    '{"frame":{"clientId":"m2","conversationId":"c1","body":"B","photoId":"p1"},"imageAspectRatio":0.75,"queuedAt":"2027-01-08T09:01:00.000Z","position":2,"errorCode":null}',
  'oriel.v1.user.u1.outbox.m1':
    '{"frame":{"clientId":"m1","conversationId":"c1","body":"A"},"imageAspectRatio":null,"queuedAt":"2027-01-08T09:00:00.000Z","position":1,"errorCode":null}'
}

test('storage format 1 opens with its drafts and its outbox in order', async () => {
  expect(await loadState(createMemoryStorage(FORMAT_1_RECORDS))).toMatchObject({
    session: { ownerId: 'u1' },
    preferences: { appearance: 'dark', locale: 'de' },
    drafts: { 'chat.c1': { body: 'bay 12' } },
    outbox: [{ frame: { body: 'A' } }, { frame: { body: 'B', photoId: 'p1' } }]
  })
})
