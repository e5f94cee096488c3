-- Each expression is the first argument of a `containsText` call.
CREATE INDEX users_name_search ON users USING gin (normalize_search_text(name) gin_trgm_ops);
--> statement-breakpoint
CREATE INDEX companies_name_search ON companies USING gin (normalize_search_text(name) gin_trgm_ops);
--> statement-breakpoint
CREATE INDEX invoices_number_search ON invoices USING gin (normalize_search_text(number) gin_trgm_ops);
--> statement-breakpoint
CREATE INDEX visits_search ON visits USING gin (
  normalize_search_text(visitor_name) gin_trgm_ops,
  normalize_search_text(visitor_company) gin_trgm_ops,
  normalize_search_text(translate(plate, ' -', '')) gin_trgm_ops
);
