import type { Desk } from '@oriel/contract/roles'

import { TEST_LOGINS } from '../testLogins'
import { MINUTES_PER_DAY as DAY } from './seed'

export type DemoConversation = {
  email: string
  desk: Desk
  /** `unread` leaves the last author's trailing messages unread. */
  state: 'read' | 'unread' | 'resolved'
  lines: [author: 'tenant' | 'desk' | 'note', minutesAgo: number, body: string, unitCard?: string][]
}

const NOISE_LINES: DemoConversation['lines'] = [
  ['tenant', 22 * DAY, 'Could we have a copy of the fire safety certificate for our insurer?'],
  ['desk', 22 * DAY - 6, 'Of course. I have sent it to your billing address.'],
  ['tenant', 24, 'We have clients in tomorrow. Will the work upstairs be noisy?', '12A'],
  ['note', 22, 'The contractor confirms no drilling after 13:00.'],
  ['desk', 20, 'The drilling stops at 13:00. After that it is only testing.'],
  ['desk', 19, 'The boardroom is yours until then.']
]

const BLIND_LINES: DemoConversation['lines'] = [
  ['tenant', DAY + 40, 'The blind in our corner room is stuck halfway.'],
  ['desk', DAY + 31, 'I will come up within the hour and reset the motor.'],
  ['tenant', DAY - 20, 'It works again, thank you.']
]

const PARCEL_LINES: DemoConversation['lines'] = [
  ['tenant', 3 * DAY, 'I am expecting a parcel from Zürich today. Has it arrived?'],
  ['desk', 3 * DAY - 2, 'Not yet. I will write as soon as it does.'],
  ['desk', 3 * DAY - 95, 'Your parcel is at the front desk.']
]

type Exchange = [email: string, desk: Desk, minutesAgo: number, question: string, answer?: string]

const EXCHANGES: Exchange[] = [
  [TEST_LOGINS.otherAdmin, 'management', 18, 'Can we add two bays from March?'],
  ['admin@vantage.example', 'management', 6, 'When is the handover inspection?'],
  [
    'admin@lumen.example',
    'management',
    2 * DAY,
    'May our fitters work on Saturday?',
    'Yes, from 08:00 to 16:00.'
  ],
  [
    'admin@aster.example',
    'management',
    5 * DAY,
    'Can we hire the roof for an evening?',
    'Gladly. Which date?'
  ],
  [
    TEST_LOGINS.otherMember,
    'facilities',
    95,
    'Is the air conditioning off all day?',
    'Only until noon. We have put fans by your door.'
  ],
  ['member@orbis.example', 'facilities', 11, 'The light in lift 2 is flickering.'],
  [
    'member@sable.example',
    'facilities',
    2 * DAY,
    'Our dishwasher shows E24.',
    'That is the drain. I am on my way.'
  ],
  [
    'member@nord.example',
    'facilities',
    6 * DAY,
    'Where do old monitors go?',
    'The cage beside the loading bay.'
  ],
  ['member@corvid.example', 'reception', 4, 'I have left my badge at home.'],
  [
    'admin@marlow.example',
    'reception',
    180,
    'Has anyone handed in a grey scarf?',
    'Yes, it is here at the desk.'
  ],
  [
    'member@ember.example',
    'reception',
    DAY,
    'When does the post go out?',
    'At 16:30 on working days.'
  ],
  [
    'member@calder.example',
    'reception',
    4 * DAY,
    'Could you call a taxi for 17:00?',
    'It is booked for the main entrance.'
  ]
]

function toConversation([email, desk, minutesAgo, question, answer]: Exchange): DemoConversation {
  const lines: DemoConversation['lines'] = [['tenant', minutesAgo, question]]
  if (!answer) return { email, desk, lines, state: 'unread' }
  lines.push(['desk', minutesAgo - (desk === 'facilities' ? 9 : 4), answer])
  return { email, desk, lines, state: minutesAgo > DAY ? 'resolved' : 'read' }
}

export const DEMO_CONVERSATIONS: DemoConversation[] = [
  ...[TEST_LOGINS.admin, TEST_LOGINS.member].flatMap((email): DemoConversation[] => [
    { email, desk: 'facilities', state: 'resolved', lines: BLIND_LINES },
    { email, desk: 'reception', state: 'resolved', lines: PARCEL_LINES }
  ]),
  { email: TEST_LOGINS.admin, desk: 'management', state: 'unread', lines: NOISE_LINES },
  {
    email: TEST_LOGINS.member,
    desk: 'management',
    state: 'unread',
    lines: [
      ['tenant', 52, 'Are we allowed to put planters on the open veranda?', '12A'],
      ['desk', 48, 'Yes, up to 40 kg each, and clear of the drains.']
    ]
  },
  ...EXCHANGES.map(toConversation)
]

export const DEMO_SAVED_REPLIES: { desk: Desk; title: string; body: string }[] = [
  { desk: 'reception', title: 'Parcel arrived', body: 'Your parcel is at the front desk.' },
  {
    desk: 'reception',
    title: 'Day badge',
    body: 'Come by the desk and we will give you a day badge.'
  },
  { desk: 'facilities', title: 'On our way', body: 'Thank you. A technician is on the way.' },
  {
    desk: 'management',
    title: 'Looking into it',
    body: 'Thank you. I will come back to you today.'
  }
]
