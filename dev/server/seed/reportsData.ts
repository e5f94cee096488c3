import type { RequestType } from '@oriel/contract/requests/schemas'
import type { Desk } from '@oriel/contract/roles'

export const PAST_REQUESTS: [type: RequestType, title: string, minutesToDone: number][] = [
  ['maintenance', 'Ceiling panel has come loose', 420],
  ['maintenance', 'Floor socket has no power', 260],
  ['maintenance', 'Door closer needs adjusting', 540],
  ['maintenance', 'Dishwasher does not drain', 380],
  ['cleaning', 'Carpet stain in the corridor', 150],
  ['cleaning', 'Extra bins after a team event', 110],
  ['cleaning', 'Glass partitions need a polish', 240],
  ['reception', 'Name plate for a new colleague', 200],
  ['reception', 'Registered letter to send', 60],
  ['delivery', 'Printer paper to bring upstairs', 80],
  ['delivery', 'Catering for a workshop', 120],
  ['parking', 'Bay for a visiting consultant', 45],
  ['transport', 'Taxi to the trade fair', 170]
]

export const PAST_EXCHANGES: [desk: Desk, question: string, answer: string, minutes: number][] = [
  ['reception', 'Has the morning post come in?', 'Yes, it is in your tray.', 2],
  ['reception', 'May I borrow an umbrella?', 'Of course. Pick one up on your way out.', 3],
  ['reception', 'Could you hold an envelope for a courier?', 'Gladly. Bring it down any time.', 3],
  ['facilities', 'Could you turn our corner down a degree?', 'Done. Give it half an hour.', 5],
  ['facilities', 'We are out of paper towels.', 'A colleague is bringing some now.', 6],
  ['management', 'Could you send our floor plan again?', 'I have just mailed it to you.', 9]
]
