import type { Database } from '@oriel/server/db/connection'
import { sql } from 'drizzle-orm'

const SCHEMA_OBJECT_COUNT = `(select count(*) from pg_constraint) + (select count(*) from pg_trigger)`

const IS_BUSY = `
  exists (select from pgboss.job where state = 'active') or exists (select from desk_presence) or exists (
    select from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend'
      and pid <> pg_backend_pid() and state <> 'idle'
  )`

// One statement deletes from every table, and one refills them, because foreign keys are checked
// at the end of a statement.
const CREATE_SNAPSHOT = `
  create schema snapshot;
  do $do$
  declare
    table_name text;
    deletes text[] = '{}';
    inserts text[] = '{}';
    trigger_switches text = '';
  begin
    for table_name in select tablename from pg_tables where schemaname = 'public' loop
      execute format('create table snapshot.%1$I as table public.%1$I', table_name);
      deletes = deletes || format('%I as (delete from public.%I)', 'delete_' || table_name, table_name);
      if pg_relation_size(format('snapshot.%I', table_name)) > 0 then
        inserts = inserts || format('%I as (insert into public.%2$I table snapshot.%2$I)', 'insert_' || table_name, table_name);
      end if;
    end loop;
    select string_agg(distinct format('alter table %s SWITCH trigger user;', tgrelid::regclass), '')
      into trigger_switches from pg_trigger where not tgisinternal;
    execute format($create$
      create function snapshot.restore() returns text language plpgsql as $body$ begin
        if ${SCHEMA_OBJECT_COUNT} <> %s then return 'schema_changed'; end if;
        delete from pending_message_alerts;
        delete from pgboss.job where state <> 'active';
        if ${IS_BUSY} then return 'busy'; end if;
        %s
        with %s delete from pgboss.job;
        %s
        with %s delete from pgboss.job;
        perform setval(format('%%I', sequencename), start_value, false) from pg_sequences where schemaname = 'public';
        return 'restored';
      end $body$
    $create$,
      ${SCHEMA_OBJECT_COUNT},
      replace(trigger_switches, 'SWITCH', 'disable'),
      array_to_string(deletes, ','),
      replace(trigger_switches, 'SWITCH', 'enable'),
      array_to_string(inserts, ',')
    );
  end $do$`

export async function createSnapshot(database: Database) {
  await database.execute(sql.raw(CREATE_SNAPSHOT))
}

/** Drops queued background work. Restores the snapshot's rows unless some work is still running. */
export async function restoreSnapshot(database: Database) {
  const { rows } = await database.execute(sql`select snapshot.restore() as outcome`)
  return rows[0].outcome as 'restored' | 'busy' | 'schema_changed'
}
