import type { ImportDetail, ImportKind } from '@oriel/contract/imports/schemas'
import { applyImportJob, startImport } from '@oriel/server/features/imports/applyImport'
import { createImport } from '@oriel/server/features/imports/drafts'

import { TEST_LOGINS } from '../testLogins'
import { MINUTES_PER_DAY, type Seed } from './seed'

type DemoFile = { kind: ImportKind; fileName: string; minutesAgo: number; lines: string[] }

const APPLIED_FILE: DemoFile = {
  kind: 'people',
  fileName: 'Mosaic Health team.csv',
  minutesAgo: 2 * MINUTES_PER_DAY,
  lines: [
    'Name,E-mail,Company,Language',
    'Renate Vogel,renate@mosaic.example,Mosaic Health,German',
    'Samir Haddou,samir@mosaic.example,Mosaic Health,English',
    'Tilda Nyberg,tilda@mosaic.example,Mosaic Health,English',
    'Umut Kaplan,umut@mosaic.example,Mosaic Health,German',
    'Wanda Sikora,wanda@mosaic.example,Mosaic Health,English'
  ]
}

const DRAFT_FILES: DemoFile[] = [
  {
    kind: 'companies',
    fileName: 'Rent roll.csv',
    minutesAgo: 190,
    lines: [
      'Mieter;Einheit;Etage;Fläche;Ansprechpartner',
      'Juniper Analytics;3A;3. OG;720 m²;Frau Reis',
      'Juniper Analytics;2A;2. OG;310,5 m²;Frau Reis',
      'Wren Architects;2B;2. OG;409,5 m²;Herr Melo',
      'Calder Group;7A;7. OG;734,2 m²;Frau Calder',
      'Marlow Trust;10A;10. OG;720 m²;Herr Marlow',
      'Baltic Re;18A;18. OG;720 m²;Frau Ozola'
    ]
  },
  {
    kind: 'people',
    fileName: 'New starters.csv',
    minutesAgo: 25,
    lines: [
      'First name,Last name,E-mail,Company,Role',
      'Ines,Duarte,ines@northgate.example,Northgate Legal,Member',
      'Kofi,Annor,kofi@baltic.example,Baltic Re,Admin',
      'Milan,Petrov,milan@lumen,Lumen Labs,Member',
      `Priya,Nair,${TEST_LOGINS.otherMember},Vantage,Member`,
      'Felix,Wagner,member@northgate.example,Northgate Legal,Admin',
      'Rosa,Klein,rosa@orbis.example,Orbis Shiping,Member',
      'Theo,Brandl,theo@orbis.example,Orbis Shiping,Member'
    ]
  }
]

function uploadFile(seed: Seed, { minutesAgo, lines, ...input }: DemoFile): Promise<ImportDetail> {
  const context = seed.getContextAt(seed.getPastInstant(minutesAgo))
  const manager = seed.getViewer(TEST_LOGINS.management)
  return createImport(context, manager, input, Buffer.from(lines.join('\n')))
}

/** Adds an applied import with unsent welcome mails, a ready draft and a draft with refused rows. */
export async function seedImports(seed: Seed): Promise<void> {
  const manager = seed.getViewer(TEST_LOGINS.management)
  const { id: importId, createdAt } = await uploadFile(seed, APPLIED_FILE)
  const context = seed.getContextAt(createdAt)
  await startImport(context, manager, importId)
  await applyImportJob.run(context, { importId, actorId: manager.userId })
  for (const file of DRAFT_FILES) await uploadFile(seed, file)
}
