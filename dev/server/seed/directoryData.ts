import type { Desk } from '@oriel/contract/roles'

import { TEST_LOGINS } from '../testLogins'

/** Each company has `admin@<domain>.example` and `member@<domain>.example`. */
export type DemoCompany = [
  domain: string,
  name: string,
  admin: string,
  member: string,
  areasByUnit: Record<string, number>
]

export const DEMO_COMPANIES: DemoCompany[] = [
  ['solenne', 'Solenne Group', 'Camille Roux', 'Henri Dubois', { '20A': 720 }],
  ['northgate', 'Northgate Legal', 'Amara Diallo', 'Felix Wagner', { '19A': 400 }],
  ['quill', 'Quill & Stone', 'Oskar Lind', 'Maya Cohen', { '19B': 320 }],
  ['baltic', 'Baltic Re', 'Inga Ozola', 'Piotr Zieliński', { '18A': 720 }],
  ['veridian', 'Veridian Energy', 'Sanjay Rao', 'Clara Vogt', { '17A': 720 }],
  ['aster', 'Aster Capital', 'Helen Whitmore', 'Luca Ferri', { '16A': 720 }],
  ['kestrel', 'Kestrel', 'Tomas Adler', 'Priya Nair', { '15A': 340, '5B': 260 }],
  ['lumen', 'Lumen Labs', 'Yuki Tanaka', 'Ben Hartmann', { '15B': 380 }],
  ['orbis', 'Orbis Shipping', 'Nikos Pappas', 'Freja Holm', { '14A': 720 }],
  ['vantage', 'Vantage', 'Ruth Okafor', 'Sam Ellis', { '13A': 300 }],
  ['pellrowe', 'Pell & Rowe', 'Arthur Pell', 'Zoë Lambert', { '13B': 420 }],
  ['halden', 'Halden Partners', 'Elena Marin', 'Jonas Weber', { '12A': 420 }],
  ['tessel', 'Tessel', 'Mira Sandström', 'Leo Brandt', { '12B': 300 }],
  ['corvid', 'Corvid', 'Isla Munro', 'Emre Yılmaz', { '11A': 360 }],
  ['marlow', 'Marlow Trust', 'George Marlow', 'Anika Roth', { '10A': 720 }],
  ['ionic', 'Ionic Marine', 'Thea Kallis', 'Jan de Vries', { '9A': 400 }],
  ['sable', 'Sable', 'Noor Haddad', 'Max Keller', { '9B': 320 }],
  ['fenwick', 'Fenwick', 'Alice Fenwick', 'Diego Soto', { '8A': 240 }],
  ['nord', 'Nord', 'Lars Eriksen', 'Hana Novak', { '8B': 240 }],
  ['arc', 'Arc', 'Mei Chen', 'Paul Richter', { '8C': 240 }],
  ['calder', 'Calder Group', 'Fiona Calder', 'Omar Aziz', { '7A': 720 }],
  ['brightwater', 'Brightwater', 'Grace Mensah', 'Tim Albers', { '6A': 360 }],
  ['ember', 'Ember', 'Rafael Costa', 'Lina Berg', { '6B': 360 }],
  [
    'hartwig',
    'Hartwig, Lindqvist & Oberländer Wirtschaftsprüfung und Recht',
    'Ute Hartwig',
    'Karl Oberländer',
    { '5A': 460 }
  ],
  ['mosaic', 'Mosaic Health', 'Sara Lindgren', 'David Osei', { '4A': 720 }]
]

export const VACANT_AREAS_BY_UNIT = { '11B': 360, '3A': 720 }

export const EXTRA_MEMBERS = [
  { email: TEST_LOGINS.colleague, name: 'Aiko Sato' },
  { email: 'viktor@halden.example', name: 'Viktor Horvat' },
  { email: 'nadia@halden.example', name: 'Nadia Rahman' },
  { email: TEST_LOGINS.newMember, name: 'Nina Falk' }
]

export const DEMO_STAFF: { email: string; name: string; staffDesk: Desk }[] = [
  { email: TEST_LOGINS.reception, name: 'Lea Sommer', staffDesk: 'reception' },
  { email: TEST_LOGINS.secondReception, name: 'Kwame Boateng', staffDesk: 'reception' },
  { email: TEST_LOGINS.facilities, name: 'Marta Kowalska', staffDesk: 'facilities' },
  { email: TEST_LOGINS.secondFacilities, name: 'Stefan Braun', staffDesk: 'facilities' },
  { email: TEST_LOGINS.management, name: 'Daniel Reuter', staffDesk: 'management' },
  { email: TEST_LOGINS.secondManagement, name: 'Irene Castell', staffDesk: 'management' }
]
