CREATE EXTENSION IF NOT EXISTS pg_trgm;
--> statement-breakpoint
-- An index needs an immutable function. `unaccent` is one once its dictionary is fixed.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
  RETURN lower(unaccent('unaccent'::regdictionary, value));
--> statement-breakpoint
CREATE INDEX users_search ON users
  USING gin (normalize_search_text(name || ' ' || coalesce(former_email, email)) gin_trgm_ops);
