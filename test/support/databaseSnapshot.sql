-- Copies the rows of the public schema, and defines snapshot.restore(), which brings them back.
-- It writes only the rows that differ, because deleting a user checks every foreign key to users.
create schema snapshot;

create table snapshot.statements (table_name text, delete_statement text, upsert_statement text);

create function snapshot.count_schema_objects() returns bigint language sql as $$
  select (select count(*) from pg_constraint) + (select count(*) from pg_trigger)
$$;

do $do$
declare
  source record;
  changed_table_queries text[] = '{}';
begin
  for source in
    select quote_ident(relname) as name, conname as key_name,
      string_agg(quote_ident(attname), ',' order by attnum) as columns,
      string_agg('excluded.' || quote_ident(attname), ',' order by attnum) as excluded_columns,
      string_agg(quote_ident(attname), ',') filter (where attnum = any(conkey)) as key_columns
    from pg_class
    left join pg_constraint on conrelid = pg_class.oid and contype = 'p'
    join pg_attribute on attrelid = pg_class.oid and attnum > 0 and not attisdropped and attgenerated = ''
    where relnamespace = 'public'::regnamespace and relkind = 'r'
    group by relname, conname
  loop
    assert source.key_name is not null, format('table %s has no primary key', source.name);
    execute format('create table snapshot.%1$s as table public.%1$s', source.name);
    if pg_relation_size('snapshot.' || source.name) = 0 then
      changed_table_queries = changed_table_queries ||
        format('select %1$L where exists (table public.%1$s)', source.name);
      insert into snapshot.statements values (source.name, 'delete from public.' || source.name, null);
    else
      changed_table_queries = changed_table_queries || format(
        'select %1$L where exists ((table public.%1$s except table snapshot.%1$s)
           union all (table snapshot.%1$s except table public.%1$s))', source.name);
      insert into snapshot.statements values (
        source.name,
        format('delete from public.%1$s where (%2$s) not in (select %2$s from snapshot.%1$s)',
          source.name, source.key_columns),
        -- Reading the deleted rows runs the delete first, which frees their unique values.
        format(
          'insert into public.%1$s (%2$s) overriding system value
           select %2$s from (table snapshot.%1$s except table public.%1$s) changed_rows
           where (select count(*) from deleted_%1$s) >= 0
           on conflict on constraint %3$I do update set (%2$s) = row(%4$s)',
          source.name, source.columns, source.key_name, source.excluded_columns)
      );
    end if;
  end loop;

  execute format(
    'create function snapshot.list_changed_tables() returns text[] language plpgsql as %L',
    format('begin return array(%s); end', array_to_string(changed_table_queries, ' union all '))
  );
end $do$;

create table snapshot.baseline as select snapshot.count_schema_objects() as schema_object_count;

create function snapshot.is_busy() returns boolean language plpgsql as $$ begin
  return exists (select from pgboss.job where state = 'active')
    or exists (select from desk_presence)
    or exists (
      select from pg_stat_activity
      where datname = current_database() and backend_type = 'client backend'
        and pid <> pg_backend_pid() and state <> 'idle'
    );
end $$;

-- `action` is 'disable' or 'enable'. The triggers refuse to delete an issued invoice.
create procedure snapshot.switch_triggers(table_names text[], action text) language plpgsql as $$
declare
  table_name text;
begin
  for table_name in
    select distinct tgrelid::regclass::text from pg_trigger
    where not tgisinternal and tgrelid::regclass::text = any(table_names)
  loop
    execute format('alter table %s %s trigger user', table_name, action);
  end loop;
end $$;

create function snapshot.restore() returns text language plpgsql as $$
declare
  changed_tables text[];
begin
  if snapshot.count_schema_objects() <> (select schema_object_count from snapshot.baseline) then
    return 'schema_changed';
  end if;
  delete from pending_message_alerts;
  delete from pgboss.job where state <> 'active';
  if snapshot.is_busy() then return 'busy'; end if;

  changed_tables = snapshot.list_changed_tables();
  -- Every later test would scan the dead rows of a large table.
  if exists (select from unnest(changed_tables) name where pg_relation_size(name) > 256 * 1024) then
    return 'too_large';
  end if;
  if cardinality(changed_tables) > 0 then
    call snapshot.switch_triggers(changed_tables, 'disable');
    -- One statement changes every table, because foreign keys are checked at the end of a statement.
    execute (
      select 'with ' || string_agg(concat(
        format('deleted_%s as (%s returning 1)', table_name, delete_statement),
        ', upserted_' || table_name || ' as (' || upsert_statement || ')'
      ), ', ') || ' select'
      from snapshot.statements where table_name = any(changed_tables)
    );
    call snapshot.switch_triggers(changed_tables, 'enable');
  end if;
  delete from pgboss.job;
  perform setval(seqrelid, seqstart, false) from pg_sequence
    join pg_class on pg_class.oid = seqrelid and relnamespace = 'public'::regnamespace;
  return 'restored';
end $$;
