import { REQUEST_DESKS } from '@oriel/contract/requests/rules'
import { getSearchTerms } from '@oriel/contract/searchTerms'
import { type SQL, sql } from 'drizzle-orm'

import { TEST_LOGINS } from '../testLogins'
import { PAST_EXCHANGES, PAST_REQUESTS } from './reportsData'
import type { Seed } from './seed'

const HISTORY_DAYS = { newest: 3, oldest: 365 }
const BOOKING_CYCLE_DAYS = 28

const isBackgroundUser = sql`users.company_id is not null and users.deactivated_at is null
  and users.email !~ '@(halden|kestrel|tessel)\\.'`

/** A pseudo-random number in [0, 1) that depends only on `key` and `salt`. */
function selectFraction(key: SQL, salt: string): SQL {
  return sql`((hashtext(${key} || ${salt}::text) & 1023) / 1024.0)`
}

/** Selects `(key, at)` for some of each past day's slots: 70% on a working day, and 15% otherwise. */
function selectSlots({ today, timeZone }: Seed, slotsPerDay: number): SQL {
  const key = sql`days_ago || ':' || slot`
  const date = sql`(${today}::date - days_ago)`
  return sql`
    select ${key} as key,
      (${date} + time '08:00' + ${selectFraction(key, 'time')} * interval '9 hours')
        at time zone ${timeZone} as at
    from generate_series(${HISTORY_DAYS.newest}::int, ${HISTORY_DAYS.oldest}) as days_ago,
      generate_series(1, ${slotsPerDay}::int) as slot
    where ${selectFraction(key, 'used')} < case when extract(isodow from ${date}) < 6 then 0.7 else 0.15 end`
}

/** Selects each slot with a template, a background user and a duration near the template's. */
function selectSamples(seed: Seed, slotsPerDay: number, templates: object[], userFilter: SQL): SQL {
  const key = sql`slots.key`
  return sql`
    select slots.at, users.id as user_id, users.company_id, chosen.template,
      (template->>'minutes')::int * (0.5 + ${selectFraction(key, 'duration')}) * interval '1 minute' as duration
    from (${selectSlots(seed, slotsPerDay)}) as slots
    cross join (select array_agg(id order by email) as ids from users where ${userFilter}) as tenants
    cross join lateral (
      select ${JSON.stringify(templates)}::jsonb
        -> floor(${selectFraction(key, 'template')} * ${templates.length})::int as template
    ) as chosen
    join users on users.id = ids[1 + floor(${selectFraction(key, 'user')} * cardinality(ids))]`
}

async function seedPastRequests(seed: Seed): Promise<void> {
  const templates = PAST_REQUESTS.map(([type, title, minutes]) => ({
    type,
    title,
    minutes,
    terms: getSearchTerms(title).join(' '),
    staffId: seed.getViewer(TEST_LOGINS[REQUEST_DESKS[type]]).userId
  }))
  // Numbers count down from 1000, because the sequence starts at 1001.
  await seed.context.database.execute(sql`
    with inserted as (
      insert into service_requests (number, company_id, created_by, type, title, title_terms,
        status, assignee_id, updated_by, version, created_at, closed_at)
      overriding system value
      select 1001 - row_number() over (order by at desc), company_id, user_id, template->>'type',
        template->>'title', (template->>'terms')::tsvector, 'done', (template->>'staffId')::uuid,
        (template->>'staffId')::uuid, 3, at, at + duration
      from (${selectSamples(seed, 4, templates, isBackgroundUser)}) as samples
      returning *
    )
    insert into request_events (request_id, kind, status, created_by, at)
    select id, 'status', step.status, case when progress = 0 then created_by else assignee_id end,
      created_at + (closed_at - created_at) * progress
    from inserted, (values ('submitted', 0), ('accepted', 0.1), ('in_progress', 0.6), ('done', 1))
      as step(status, progress)
    order by progress`)
}

/** Uses only people without a conversation, so that no existing conversation changes. */
async function seedPastExchanges(seed: Seed): Promise<void> {
  const templates = PAST_EXCHANGES.map(([desk, question, answer, minutes]) => ({
    desk,
    minutes,
    bodies: [question, answer],
    terms: [question, answer].map((text) => getSearchTerms(text).join(' ')),
    staffId: seed.getViewer(TEST_LOGINS[desk]).userId
  }))
  const userFilter = sql`${isBackgroundUser} and users.id not in (select user_id from conversations)`
  await seed.context.database.execute(sql`
    with exchanges as (
      select *, template->>'desk' as desk,
        2 * row_number() over (partition by user_id, template->>'desk' order by at) as reply_seq
      from (${selectSamples(seed, 5, templates, userFilter)}) as samples
    ), inserted as (
      insert into conversations (user_id, desk, last_seq, tenant_read_seq, desk_read_seq,
        last_message_at, is_resolved)
      select user_id, desk, max(reply_seq), max(reply_seq), max(reply_seq), max(at + duration), true
      from exchanges group by user_id, desk
      returning id, user_id, desk
    )
    insert into messages (conversation_id, seq, id, client_id, sender_id, sender_side,
      recipient_side, body, search_terms, reply_seconds, at)
    select inserted.id, reply_seq - 1 + line.index, gen_random_uuid(), gen_random_uuid(),
      line.sender_id, line.sender_side, line.recipient_side, template->'bodies'->>line.index,
      (template->'terms'->>line.index)::tsvector, line.reply_seconds, at + duration * line.index
    from exchanges join inserted using (user_id, desk)
    cross join lateral (values
      (0, user_id, 'tenant', 'desk', null),
      (1, (template->>'staffId')::uuid, 'desk', 'tenant', extract(epoch from duration))
    ) as line(index, sender_id, sender_side, recipient_side, reply_seconds)`)
}

/** Repeats the last four weeks' bookings back through the year, with fewer in each earlier cycle. */
async function seedPastBookings({ context, today, timeZone }: Seed): Promise<void> {
  const cycleCount = Math.floor(HISTORY_DAYS.oldest / BOOKING_CYCLE_DAYS)
  await context.database.execute(sql`
    insert into bookings (room_id, user_id, company_id, title, start, "end", attendees, created_by,
      created_at)
    select room_id, user_id, bookings.company_id, title, shifted.start,
      shifted.start + ("end" - bookings.start), attendees, user_id, shifted.start - interval '7 days'
    from bookings join users on users.id = bookings.user_id
    cross join generate_series(1, ${cycleCount}::int) as cycle_index
    cross join lateral (
      select (bookings.start at time zone ${timeZone}
        - make_interval(days => cycle_index * ${BOOKING_CYCLE_DAYS})) at time zone ${timeZone} as start
    ) as shifted
    where ${isBackgroundUser} and bookings.start at time zone ${timeZone} < ${today}::date
      and ${selectFraction(sql`shifted.start::text || title`, 'kept')} > 0.05 * cycle_index
    on conflict do nothing`)
}

/** Adds a year of closed activity for the charts, outside the companies of the test logins. */
export async function seedReportHistory(seed: Seed): Promise<void> {
  await seedPastRequests(seed)
  await seedPastExchanges(seed)
  await seedPastBookings(seed)
}
