import { randomUUID } from 'node:crypto'

import { chatRoutes } from '@oriel/contract/chat/routes'
import { photoRoutes } from '@oriel/contract/photos/routes'
import { getBodies, getConversationId, sendMessages } from '@oriel/test/fixtures/chat'
import { getUnit } from '@oriel/test/fixtures/office'
import { createImage, createPortraitCameraJpeg, uploadPhoto } from '@oriel/test/fixtures/photos'
import { test } from '@oriel/test/support/serverTest'
import sharp from 'sharp'
import { expect } from 'vitest'

const putPhoto = (client, body, id = randomUUID()) =>
  client.request(photoRoutes.uploadPhoto, { params: { id }, body })

test('search ignores case and accents, and matches word prefixes', async ({ server, member }) => {
  const bodiesBySearch = {
    'ZURICH par': 'Parcel from Zürich',
    lodz: 'Flight to Łódź',
    strasse: 'An der Straße',
    ΩΜΕΓΑ: 'Ωμέγα Ltd',
    会議: '明日の会議室',
    "'bay' & !12:*": 'Bay 12'
  }
  await sendMessages(
    server,
    'member',
    await getConversationId(server),
    Object.values(bodiesBySearch)
  )
  for (const [search, body] of Object.entries(bodiesBySearch)) {
    expect(
      getBodies(await member.listItems(chatRoutes.searchMessages, { query: { search } }))
    ).toEqual([body])
  }
})

test('a camera photo is stored upright at 1600 px without metadata, with a thumbnail', async ({
  server,
  member
}) => {
  const id = await getConversationId(server)
  await sendMessages(server, 'member', id, [
    { photoId: await uploadPhoto(member, await createPortraitCameraJpeg()) }
  ])
  const readMetadata = async (size) =>
    sharp(
      await member.call(chatRoutes.getMessagePhoto, { params: { id, seq: 1 }, query: { size } })
    ).metadata()
  expect(await readMetadata('full')).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 })
  expect(await readMetadata('full')).not.toHaveProperty('exif')
  expect(await readMetadata('thumbnail')).toMatchObject({ width: 420, height: 560 })
})

test('an upload that is not a complete raster image is refused', async ({ member }) => {
  const truncatedJpeg = (await createImage(800, 600).jpeg().toBuffer()).subarray(0, 900)
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')
  for (const upload of [Buffer.alloc(0), Buffer.from('text'), svg, truncatedJpeg]) {
    expect((await putPhoto(member, upload)).body.code).toBe('photo_unreadable')
  }
})

test("uploading under another user's photo id is refused", async ({ member, admin }) => {
  const response = await putPhoto(
    admin,
    await createImage().png().toBuffer(),
    await uploadPhoto(member)
  )
  expect(response.body.code).toBe('id_conflict')
})

test("a message cannot attach another user's photo", async ({ server, otherMember }) => {
  const [answer] = await sendMessages(server, 'member', await getConversationId(server), [
    { photoId: await uploadPhoto(otherMember) }
  ])
  expect(answer).toMatchObject({ type: 'chat.error', code: 'invalid_input' })
})

test.for(['member', 'reception'])(
  "%s cannot attach another company's unit",
  async (login, { server }) => {
    const card = { type: 'unit', id: (await getUnit(server, '15A')).id }
    const [answer] = await sendMessages(server, login, await getConversationId(server), [{ card }])
    expect(answer).toMatchObject({ type: 'chat.error', code: 'not_found' })
  }
)
