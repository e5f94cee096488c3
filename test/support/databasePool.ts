// Creating and dropping a database per test costs more than most tests, so a worker reuses its
// databases and restores their rows from a snapshot schema.
import { connectClient } from '@oriel/server/db/migrate'

import { createTestDatabase } from './databases'

const SCHEMA_OBJECT_COUNT = `(select count(*) from pg_constraint) + (select count(*) from pg_trigger)`

// One statement deletes from every table, and one refills them, because foreign keys are checked
// at the end of a statement. The function returns false if the test changed the schema, or if
// something is still connected.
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
      create function snapshot.restore() returns boolean language plpgsql as $body$ begin
        if ${SCHEMA_OBJECT_COUNT} <> %s or exists (
          select from pg_stat_activity
          where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()
        ) then return false; end if;
        %s
        with %s delete from pgboss.job;
        %s
        with %s delete from pgboss.job;
        perform setval(format('%%I', sequencename), start_value, false) from pg_sequences where schemaname = 'public';
        return true;
      end $body$
    $create$,
      ${SCHEMA_OBJECT_COUNT},
      replace(trigger_switches, 'SWITCH', 'disable'),
      array_to_string(deletes, ','),
      replace(trigger_switches, 'SWITCH', 'enable'),
      array_to_string(inserts, ',')
    );
  end $do$`

const releasedUrls: string[] = []

async function runQuery(databaseUrl: string, query: string) {
  const client = await connectClient(databaseUrl)
  return client.query(query).finally(() => client.end())
}

/** Returns the URL of a database with the template's rows. */
export async function acquireDatabase() {
  const releasedUrl = releasedUrls.shift()
  if (releasedUrl && (await runQuery(releasedUrl, 'select snapshot.restore()')).rows[0].restore)
    return releasedUrl
  const databaseUrl = await createTestDatabase()
  await runQuery(databaseUrl, CREATE_SNAPSHOT)
  return databaseUrl
}

export function releaseDatabase(databaseUrl: string) {
  releasedUrls.push(databaseUrl)
}
