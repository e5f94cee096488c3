-- Rows in the schema of release 1.0.0. Never update this file to a later schema.
with company as (
  insert into companies (name) values ('Halden Partners') returning id
), unit as (
  insert into units (company_id, level, unit_number, area_m2, status, status_updated_at)
  select id, 12, '12A', 420.5, 'maintenance', '2027-01-04T08:00Z' from company
), member as (
  insert into users (company_id, role, name, email)
  select id, 'member', 'Jonas Weber', 'member@halden.example' from company returning id
), conversation as (
  insert into conversations (user_id, desk, last_seq, last_message_at, is_resolved)
  select id, 'reception', 1, '2027-01-05T09:00Z', true from member returning id, user_id
)
insert into messages (conversation_id, seq, id, client_id, sender_id, sender_side, recipient_side,
  body, search_terms, at)
select id, 1, gen_random_uuid(), 'client-1', user_id, 'tenant', 'desk', 'The tap is leaking',
  'the tap is leaking', '2027-01-05T09:00Z'
from conversation;
