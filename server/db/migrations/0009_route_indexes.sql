DROP INDEX "conversations_by_assignee";--> statement-breakpoint
DROP INDEX "visits_not_erased";--> statement-breakpoint
CREATE INDEX "audit_entries_text" ON "audit_entries" USING gin (("label" || jsonb_path_query_array("changes", 'strict $.** ? (@.type() == "string")')::text) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "billed_items_by_month" ON "billed_items" USING btree ("month","source_id");--> statement-breakpoint
CREATE INDEX "users_by_address" ON "users" USING btree (coalesce("former_email", "email"));--> statement-breakpoint
CREATE INDEX "users_active" ON "users" USING btree ("company_id") WHERE "users"."deactivated_at" is null;--> statement-breakpoint
CREATE INDEX "visits_on_site" ON "visits" USING btree ("date","window_start","id") WHERE "visits"."status" = 'arrived' and "visits"."checked_out_at" is null;--> statement-breakpoint
CREATE INDEX "conversations_by_assignee" ON "conversations" USING btree ("assignee_id","is_resolved","last_message_at","id") WHERE "conversations"."assignee_id" is not null;--> statement-breakpoint
CREATE INDEX "visits_not_erased" ON "visits" USING btree ("date","window_start","id") WHERE "visits"."erased_at" is null;