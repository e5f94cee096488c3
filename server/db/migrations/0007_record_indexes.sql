-- An expression index needs no second copy of the label, so redacting the label also erases it here.
CREATE INDEX audit_entries_search ON audit_entries
  USING gin (normalize_search_text(label) gin_trgm_ops);
--> statement-breakpoint
CREATE INDEX service_requests_by_creation ON service_requests (created_at, number);
