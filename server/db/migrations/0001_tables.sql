CREATE TABLE "amenities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"level" integer DEFAULT 0 NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"hours" jsonb DEFAULT '{"opensAt":"07:00","closesAt":"21:00","weekdays":[1,2,3,4,5]}'::jsonb NOT NULL,
	"is_offered" boolean DEFAULT false NOT NULL,
	CONSTRAINT "amenities_kind_unique" UNIQUE("kind")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"actor_id" uuid,
	"entity" text NOT NULL,
	"entity_id" uuid,
	"action" text NOT NULL,
	"label" text NOT NULL,
	"changes" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"account_id" text NOT NULL,
	"provider_id" text NOT NULL,
	"access_token" text,
	"refresh_token" text,
	"id_token" text,
	"access_token_expires_at" timestamp with time zone,
	"refresh_token_expires_at" timestamp with time zone,
	"scope" text,
	"password" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"ip_address" text,
	"user_agent" text,
	"device_name" text,
	"last_active_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "verifications" (
	"id" text PRIMARY KEY NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"desk" text NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone,
	"tenant_read_seq" integer DEFAULT 0 NOT NULL,
	"tenant_unread_count" integer DEFAULT 0 NOT NULL,
	"desk_read_seq" integer DEFAULT 0 NOT NULL,
	"desk_unread_count" integer DEFAULT 0 NOT NULL,
	"waiting_since" timestamp (3) with time zone,
	"assignee_id" uuid,
	"is_resolved" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "desk_presence" (
	"process_id" uuid NOT NULL,
	"desk" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "desk_presence_process_id_desk_pk" PRIMARY KEY("process_id","desk")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"conversation_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"sender_id" uuid NOT NULL,
	"sender_side" text NOT NULL,
	"recipient_side" text NOT NULL,
	"body" text NOT NULL,
	"search_terms" "tsvector" NOT NULL,
	"photo_id" uuid,
	"image_aspect_ratio" double precision,
	"card" jsonb,
	"forwarded_from" text,
	"reply_seconds" integer,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_conversation_id_seq_pk" PRIMARY KEY("conversation_id","seq")
);
--> statement-breakpoint
CREATE TABLE "pending_message_alerts" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "pending_message_alerts_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"message_keys" jsonb NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_replies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"desk" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"after_seq" integer NOT NULL,
	"created_by" uuid NOT NULL,
	"body" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_rows" (
	"import_id" uuid NOT NULL,
	"row_number" integer NOT NULL,
	"cells" jsonb NOT NULL,
	"outcome" text NOT NULL,
	"parsed_values" jsonb NOT NULL,
	"changes" jsonb NOT NULL,
	"problems" jsonb NOT NULL,
	CONSTRAINT "import_rows_import_id_row_number_pk" PRIMARY KEY("import_id","row_number")
);
--> statement-breakpoint
CREATE TABLE "imported_users" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"import_id" uuid NOT NULL,
	"welcome_mail_queued_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"file_name" text NOT NULL,
	"sheet_name" text,
	"row_count" integer NOT NULL,
	"columns" jsonb NOT NULL,
	"mapping" jsonb NOT NULL,
	"decimal_separator" text,
	"date_order" text,
	"default_locale" text NOT NULL,
	"preview" jsonb NOT NULL,
	"progress_percent" integer DEFAULT 0 NOT NULL,
	"failure" text,
	"is_sending_welcome_mails" boolean DEFAULT false NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"applied_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "billed_items" (
	"source_id" uuid NOT NULL,
	"month" text NOT NULL,
	"invoice_id" uuid NOT NULL,
	CONSTRAINT "billed_items_source_id_month_pk" PRIMARY KEY("source_id","month")
);
--> statement-breakpoint
CREATE TABLE "charges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"description" text NOT NULL,
	"net_cents" integer NOT NULL,
	"vat_basis_points" integer NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"created_by" uuid NOT NULL,
	CONSTRAINT "charges_end_not_before_start" CHECK ("charges"."end_date" >= "charges"."start_date")
);
--> statement-breakpoint
CREATE TABLE "document_counters" (
	"series" text PRIMARY KEY NOT NULL,
	"last_value" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invoice_documents" (
	"invoice_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "invoice_documents_invoice_id_kind_pk" PRIMARY KEY("invoice_id","kind")
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"number" text DEFAULT '' NOT NULL,
	"state" text DEFAULT 'draft' NOT NULL,
	"period_start" date NOT NULL,
	"period_end" date NOT NULL,
	"issue_date" date NOT NULL,
	"due_date" date NOT NULL,
	"amount_cents" bigint NOT NULL,
	"paid_cents" bigint DEFAULT 0 NOT NULL,
	"lines" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"parties" jsonb,
	"is_external" boolean DEFAULT false NOT NULL,
	"covers_monthly_charges" boolean NOT NULL,
	"credit_note" jsonb,
	"last_reminder" text,
	"created_by" uuid NOT NULL,
	CONSTRAINT "invoices_issued_has_number" CHECK (("invoices"."state" = 'draft') = ("invoices"."number" = '')),
	CONSTRAINT "invoices_credited_has_note" CHECK (("invoices"."state" = 'credited') = ("invoices"."credit_note" is not null)),
	CONSTRAINT "invoices_paid_within_amount" CHECK ("invoices"."paid_cents" between 0 and "invoices"."amount_cents")
);
--> statement-breakpoint
CREATE TABLE "membership_charges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"membership_id" uuid NOT NULL,
	"period_start" date NOT NULL,
	"period_end" date NOT NULL,
	"plan_name" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"status" text DEFAULT 'unpaid' NOT NULL,
	"payment_id" uuid
);
--> statement-breakpoint
CREATE TABLE "membership_plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"facilities" text[] NOT NULL,
	"monthly_cents" integer NOT NULL,
	"created_by" uuid NOT NULL,
	"archived_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "membership_terms" (
	"membership_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"plan_id" uuid NOT NULL,
	"monthly_cents" integer NOT NULL,
	"is_paused" boolean DEFAULT false NOT NULL,
	CONSTRAINT "membership_terms_membership_id_start_date_pk" PRIMARY KEY("membership_id","start_date")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"billing" text NOT NULL,
	"pass_token" text NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"start_date" date,
	"end_date" date,
	"end_reason" text,
	"decline_note" text DEFAULT '' NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"paid_through" date,
	"store_purchase_id" text,
	"store_receipt" text,
	"review_date" date,
	CONSTRAINT "memberships_passToken_unique" UNIQUE("pass_token")
);
--> statement-breakpoint
CREATE TABLE "notice_reports" (
	"notice_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"is_working" boolean,
	CONSTRAINT "notice_reports_notice_id_user_id_pk" PRIMARY KEY("notice_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "notice_units" (
	"notice_id" uuid NOT NULL,
	"company_id" uuid,
	"unit_id" uuid NOT NULL,
	CONSTRAINT "notice_units_notice_id_unit_id_pk" PRIMARY KEY("notice_id","unit_id")
);
--> statement-breakpoint
CREATE TABLE "notice_updates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"notice_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"body" text NOT NULL,
	"desk" text NOT NULL,
	"created_by" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"system" text,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"desk" text NOT NULL,
	"scope" text NOT NULL,
	"levels" integer[] NOT NULL,
	"starts_at" timestamp (3) with time zone,
	"expected_end_at" timestamp (3) with time zone,
	"is_overdue_alert_sent" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"notified_version" integer DEFAULT 0 NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	"resolution_note" text DEFAULT '' NOT NULL,
	CONSTRAINT "notices_disruption_has_system" CHECK ("notices"."kind" <> 'disruption' or "notices"."system" is not null)
);
--> statement-breakpoint
CREATE TABLE "muted_notification_kinds" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	CONSTRAINT "muted_notification_kinds_user_id_kind_pk" PRIMARY KEY("user_id","kind")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"text" jsonb NOT NULL,
	"path" text NOT NULL,
	"collapse_key" text,
	"revision" integer DEFAULT 1 NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"platform" text NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "push_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "reply_mail_positions" (
	"conversation_id" uuid PRIMARY KEY NOT NULL,
	"seq" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "access_rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid,
	"user_id" uuid,
	"zone" text NOT NULL,
	"is_granted" boolean DEFAULT true NOT NULL,
	"opens_at" time NOT NULL,
	"closes_at" time NOT NULL,
	CONSTRAINT "access_rules_one_owner" CHECK (num_nonnulls("access_rules"."company_id", "access_rules"."user_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "parking_entitlements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"bay_number" text,
	"plate" text,
	"created_by" uuid,
	CONSTRAINT "parking_assigned_has_bay" CHECK (("parking_entitlements"."kind" = 'assigned') = ("parking_entitlements"."bay_number" is not null))
);
--> statement-breakpoint
CREATE TABLE "unit_status_changes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"unit_id" uuid NOT NULL,
	"company_id" uuid,
	"version" integer NOT NULL,
	"status" text NOT NULL,
	"note" text NOT NULL,
	"expected_end_at" timestamp (3) with time zone,
	"desk" text,
	"by_user_id" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "units" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid,
	"level" integer NOT NULL,
	"unit_number" text NOT NULL,
	"area_m2" numeric(9, 2) NOT NULL,
	"lease_start" date,
	"lease_end" date,
	"status" text DEFAULT 'active' NOT NULL,
	"status_note" text DEFAULT '' NOT NULL,
	"status_expected_end_at" timestamp (3) with time zone,
	"status_desk" text,
	"status_updated_at" timestamp (3) with time zone NOT NULL,
	"status_version" integer DEFAULT 0 NOT NULL,
	"overdue_alert_version" integer,
	"created_by" uuid,
	"archived_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "verandas" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"unit_id" uuid NOT NULL,
	"type" text NOT NULL,
	"area_m2" numeric(9, 2) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "answered_passkey_offers" (
	"user_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text,
	"credential_id" text NOT NULL,
	"public_key" text NOT NULL,
	"counter" bigint NOT NULL,
	"device_type" text NOT NULL,
	"backed_up" boolean NOT NULL,
	"transports" text,
	"aaguid" text,
	"created_at" timestamp with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "passkeys_credential_id_unique" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payments_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"invoice_id" uuid,
	"membership_charge_id" uuid,
	"method" text NOT NULL,
	"status" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	"excess_cents" bigint DEFAULT 0 NOT NULL,
	"refunded_cents" bigint DEFAULT 0 NOT NULL,
	"description" text NOT NULL,
	"reference" text NOT NULL,
	"checkout_url" text,
	"return_path" text,
	"card_last4" text,
	"expires_at" timestamp (3) with time zone,
	"needs_reconciliation" boolean DEFAULT false NOT NULL,
	"created_by" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payments_one_payable" CHECK (num_nonnulls("payments"."invoice_id", "payments"."membership_charge_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"legal_name" text DEFAULT '' NOT NULL,
	"billing_address" text DEFAULT '' NOT NULL,
	"vat_id" text DEFAULT '' NOT NULL,
	"billing_email" text,
	"billing_email_hidden" boolean DEFAULT true NOT NULL,
	"created_by" uuid,
	"archived_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"former_email" text,
	"email_verified" boolean DEFAULT false NOT NULL,
	"role" text DEFAULT 'member' NOT NULL,
	"company_id" uuid,
	"staff_desk" text,
	"locale" text DEFAULT 'en' NOT NULL,
	"created_by" uuid,
	"welcome_mail_sent_at" timestamp (3) with time zone,
	"deactivated_at" timestamp (3) with time zone,
	"erased_at" timestamp (3) with time zone,
	"image" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_email_lower_case" CHECK ("users"."email" = lower("users"."email")),
	CONSTRAINT "users_staff_has_desk" CHECK (("users"."role" = 'staff') = ("users"."staff_desk" is not null)),
	CONSTRAINT "users_tenant_has_company" CHECK (("users"."role" = 'staff') = ("users"."company_id" is null))
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"full" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL,
	"is_attached" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "planned_change_units" (
	"planned_change_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	"company_id" uuid,
	CONSTRAINT "planned_change_units_planned_change_id_unit_id_pk" PRIMARY KEY("planned_change_id","unit_id")
);
--> statement-breakpoint
CREATE TABLE "planned_changes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"state" text NOT NULL,
	"status" text NOT NULL,
	"note" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"expected_end_at" timestamp (3) with time zone,
	"desk" text NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "request_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "request_events_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"request_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"photo_id" uuid,
	"created_by" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "service_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "service_requests_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"company_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"title_terms" "tsvector" NOT NULL,
	"details" text DEFAULT '' NOT NULL,
	"preferred_at" timestamp (3) with time zone,
	"passengers" integer,
	"destination" text,
	"bay" text,
	"unit_id" uuid,
	"photo_id" uuid,
	"is_urgent" boolean DEFAULT false NOT NULL,
	"status" text DEFAULT 'submitted' NOT NULL,
	"assignee_id" uuid,
	"rating" integer,
	"follow_up_of_id" uuid,
	"version" integer DEFAULT 0 NOT NULL,
	"updated_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone GENERATED ALWAYS AS (coalesce(preferred_at, created_at)) STORED NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "service_requests_closed_at" CHECK (("service_requests"."status" in ('done', 'cancelled', 'rejected')) = ("service_requests"."closed_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"title" text NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"attendees" integer NOT NULL,
	"status" text DEFAULT 'confirmed' NOT NULL,
	"cancellation_cause" text,
	"cancellation_reason" text DEFAULT '' NOT NULL,
	"reminded_at" timestamp (3) with time zone,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "bookings_duration" CHECK ("bookings"."end" - "bookings"."start" between interval '30 minutes' and interval '240 minutes')
);
--> statement-breakpoint
CREATE TABLE "room_closures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"reason" text NOT NULL,
	"created_by" uuid NOT NULL,
	CONSTRAINT "room_closures_period" CHECK ("room_closures"."start" < "room_closures"."end")
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"level" integer NOT NULL,
	"capacity" integer NOT NULL,
	"equipment" text[] NOT NULL,
	"hours" jsonb NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"created_by" uuid
);
--> statement-breakpoint
CREATE TABLE "tower" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"floor_count" integer DEFAULT 1 NOT NULL,
	"emergency_phone" text DEFAULT '' NOT NULL,
	"desk_hours" jsonb DEFAULT '{"reception":{"opensAt":"08:00","closesAt":"18:00","weekdays":[1,2,3,4,5]},"facilities":{"opensAt":"08:00","closesAt":"18:00","weekdays":[1,2,3,4,5]},"management":{"opensAt":"08:00","closesAt":"18:00","weekdays":[1,2,3,4,5]}}'::jsonb NOT NULL,
	"legal_name" text DEFAULT '' NOT NULL,
	"legal_address" text DEFAULT '' NOT NULL,
	"vat_id" text DEFAULT '' NOT NULL,
	"bank_name" text DEFAULT '' NOT NULL,
	"iban" text DEFAULT '' NOT NULL,
	"bic" text DEFAULT '' NOT NULL,
	"default_vat_basis_points" integer DEFAULT 1900 NOT NULL,
	"payment_term_days" integer DEFAULT 14 NOT NULL,
	"visitor_retention_days" integer DEFAULT 90 NOT NULL,
	"skipped_setup_steps" text[] DEFAULT '{}' NOT NULL,
	"is_demo" boolean DEFAULT false NOT NULL,
	CONSTRAINT "tower_single_row" CHECK ("tower"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid,
	"company_id" uuid NOT NULL,
	"host_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"visitor_name" text NOT NULL,
	"visitor_company" text DEFAULT '' NOT NULL,
	"visitor_email" text,
	"plate" text,
	"date" date NOT NULL,
	"window_start" time NOT NULL,
	"window_end" time NOT NULL,
	"pass_token" text NOT NULL,
	"pass_code" text NOT NULL,
	"status" text DEFAULT 'expected' NOT NULL,
	"is_walk_in" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"arrived_at" timestamp (3) with time zone,
	"checked_out_at" timestamp (3) with time zone,
	"cancelled_at" timestamp (3) with time zone,
	"erased_at" timestamp (3) with time zone,
	CONSTRAINT "visits_window_order" CHECK ("visits"."is_walk_in" or "visits"."window_end" > "visits"."window_start"),
	CONSTRAINT "visits_arrived_has_time" CHECK (("visits"."status" = 'arrived') = ("visits"."arrived_at" is not null))
);
--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_notes" ADD CONSTRAINT "staff_notes_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_notes" ADD CONSTRAINT "staff_notes_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_rows" ADD CONSTRAINT "import_rows_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_users" ADD CONSTRAINT "imported_users_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_users" ADD CONSTRAINT "imported_users_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "billed_items" ADD CONSTRAINT "billed_items_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_documents" ADD CONSTRAINT "invoice_documents_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "membership_charges" ADD CONSTRAINT "membership_charges_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "membership_charges" ADD CONSTRAINT "membership_charges_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "membership_plans" ADD CONSTRAINT "membership_plans_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "membership_terms" ADD CONSTRAINT "membership_terms_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "membership_terms" ADD CONSTRAINT "membership_terms_plan_id_membership_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."membership_plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_reports" ADD CONSTRAINT "notice_reports_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_reports" ADD CONSTRAINT "notice_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_reports" ADD CONSTRAINT "notice_reports_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_units" ADD CONSTRAINT "notice_units_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_units" ADD CONSTRAINT "notice_units_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_units" ADD CONSTRAINT "notice_units_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_updates" ADD CONSTRAINT "notice_updates_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_updates" ADD CONSTRAINT "notice_updates_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "muted_notification_kinds" ADD CONSTRAINT "muted_notification_kinds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reply_mail_positions" ADD CONSTRAINT "reply_mail_positions_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_rules" ADD CONSTRAINT "access_rules_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_rules" ADD CONSTRAINT "access_rules_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parking_entitlements" ADD CONSTRAINT "parking_entitlements_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parking_entitlements" ADD CONSTRAINT "parking_entitlements_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unit_status_changes" ADD CONSTRAINT "unit_status_changes_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unit_status_changes" ADD CONSTRAINT "unit_status_changes_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unit_status_changes" ADD CONSTRAINT "unit_status_changes_by_user_id_users_id_fk" FOREIGN KEY ("by_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "units" ADD CONSTRAINT "units_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "units" ADD CONSTRAINT "units_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verandas" ADD CONSTRAINT "verandas_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answered_passkey_offers" ADD CONSTRAINT "answered_passkey_offers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companies" ADD CONSTRAINT "companies_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_uploaded_by_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "planned_change_units" ADD CONSTRAINT "planned_change_units_planned_change_id_planned_changes_id_fk" FOREIGN KEY ("planned_change_id") REFERENCES "public"."planned_changes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "planned_change_units" ADD CONSTRAINT "planned_change_units_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "planned_change_units" ADD CONSTRAINT "planned_change_units_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "planned_changes" ADD CONSTRAINT "planned_changes_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_events" ADD CONSTRAINT "request_events_request_id_service_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."service_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_events" ADD CONSTRAINT "request_events_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_events" ADD CONSTRAINT "request_events_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_follow_up_of_id_service_requests_id_fk" FOREIGN KEY ("follow_up_of_id") REFERENCES "public"."service_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_closures" ADD CONSTRAINT "room_closures_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_closures" ADD CONSTRAINT "room_closures_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_entries_by_time" ON "audit_entries" USING btree ("at","id");--> statement-breakpoint
CREATE INDEX "audit_entries_by_entity" ON "audit_entries" USING btree ("entity","at","id");--> statement-breakpoint
CREATE INDEX "audit_entries_by_entity_id" ON "audit_entries" USING btree ("entity_id","at","id");--> statement-breakpoint
CREATE INDEX "audit_entries_by_actor" ON "audit_entries" USING btree ("actor_id","at","id");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "verifications_by_identifier" ON "verifications" USING btree ("identifier");--> statement-breakpoint
CREATE UNIQUE INDEX "conversations_user_desk" ON "conversations" USING btree ("user_id","desk");--> statement-breakpoint
CREATE INDEX "conversations_by_activity" ON "conversations" USING btree ("last_message_at","id") WHERE "conversations"."last_message_at" is not null;--> statement-breakpoint
CREATE INDEX "conversations_needing_attention" ON "conversations" USING btree ("desk") WHERE "conversations"."waiting_since" is not null or "conversations"."desk_unread_count" > 0;--> statement-breakpoint
CREATE INDEX "conversations_by_assignee" ON "conversations" USING btree ("assignee_id","last_message_at","id") WHERE "conversations"."assignee_id" is not null and not "conversations"."is_resolved";--> statement-breakpoint
CREATE UNIQUE INDEX "messages_client_id" ON "messages" USING btree ("sender_id","client_id");--> statement-breakpoint
CREATE INDEX "messages_search" ON "messages" USING gin ("search_terms");--> statement-breakpoint
CREATE INDEX "messages_by_time" ON "messages" USING btree ("at");--> statement-breakpoint
CREATE INDEX "messages_replies" ON "messages" USING btree ("at") WHERE "messages"."reply_seconds" is not null;--> statement-breakpoint
CREATE INDEX "messages_by_photo" ON "messages" USING btree ("photo_id") WHERE "messages"."photo_id" is not null;--> statement-breakpoint
CREATE INDEX "staff_notes_by_conversation" ON "staff_notes" USING btree ("conversation_id","at","id");--> statement-breakpoint
CREATE INDEX "import_rows_by_outcome" ON "import_rows" USING btree ("import_id","outcome","row_number");--> statement-breakpoint
CREATE INDEX "imported_users_by_import" ON "imported_users" USING btree ("import_id","welcome_mail_queued_at");--> statement-breakpoint
CREATE INDEX "imported_users_queued" ON "imported_users" USING btree ("welcome_mail_queued_at") WHERE "imported_users"."welcome_mail_queued_at" is not null;--> statement-breakpoint
CREATE INDEX "imports_by_creation" ON "imports" USING btree ("created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "imports_single_applying" ON "imports" USING btree ("status") WHERE "imports"."status" = 'applying';--> statement-breakpoint
CREATE INDEX "billed_items_by_invoice" ON "billed_items" USING btree ("invoice_id");--> statement-breakpoint
CREATE INDEX "charges_by_company" ON "charges" USING btree ("company_id","start_date");--> statement-breakpoint
CREATE INDEX "invoices_by_period" ON "invoices" USING btree ("period_start","number");--> statement-breakpoint
CREATE INDEX "invoices_by_company" ON "invoices" USING btree ("company_id","period_start","number");--> statement-breakpoint
CREATE INDEX "invoices_unsettled" ON "invoices" USING btree ("state","company_id") WHERE "invoices"."state" not in ('paid', 'credited');--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_number" ON "invoices" USING btree (lower("number")) WHERE "invoices"."state" <> 'draft';--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_one_draft" ON "invoices" USING btree ("company_id","period_start") WHERE "invoices"."state" = 'draft';--> statement-breakpoint
CREATE INDEX "membership_charges_by_membership" ON "membership_charges" USING btree ("membership_id","period_start");--> statement-breakpoint
CREATE UNIQUE INDEX "membership_charges_open" ON "membership_charges" USING btree ("membership_id") WHERE "membership_charges"."status" not in ('paid', 'cancelled');--> statement-breakpoint
CREATE UNIQUE INDEX "membership_charges_month" ON "membership_charges" USING btree ("membership_id","period_end") WHERE "membership_charges"."status" <> 'cancelled';--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_open_per_user" ON "memberships" USING btree ("user_id") WHERE "memberships"."closed_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_open_store_purchase" ON "memberships" USING btree ("store_purchase_id") WHERE "memberships"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "memberships_by_user" ON "memberships" USING btree ("user_id","closed_at");--> statement-breakpoint
CREATE INDEX "memberships_by_company" ON "memberships" USING btree ("company_id","requested_at","id");--> statement-breakpoint
CREATE INDEX "memberships_by_request_time" ON "memberships" USING btree ("requested_at","id");--> statement-breakpoint
CREATE INDEX "memberships_pending" ON "memberships" USING btree ("requested_at","id") WHERE "memberships"."start_date" is null and "memberships"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "memberships_by_review_date" ON "memberships" USING btree ("review_date");--> statement-breakpoint
CREATE INDEX "notice_reports_by_user" ON "notice_reports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notice_units_by_company" ON "notice_units" USING btree ("company_id","notice_id");--> statement-breakpoint
CREATE UNIQUE INDEX "notice_updates_version" ON "notice_updates" USING btree ("notice_id","version");--> statement-breakpoint
CREATE INDEX "notices_by_creation" ON "notices" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "notices_by_resolution" ON "notices" USING btree ("resolved_at");--> statement-breakpoint
CREATE INDEX "notifications_by_user" ON "notifications" USING btree ("user_id","at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id","at","id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_collapse_key" ON "notifications" USING btree ("collapse_key","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "access_rules_company_zone" ON "access_rules" USING btree ("company_id","zone");--> statement-breakpoint
CREATE UNIQUE INDEX "access_rules_user_zone" ON "access_rules" USING btree ("user_id","zone");--> statement-breakpoint
CREATE INDEX "parking_by_company" ON "parking_entitlements" USING btree ("company_id");--> statement-breakpoint
CREATE UNIQUE INDEX "parking_bay_number" ON "parking_entitlements" USING btree (lower("bay_number"));--> statement-breakpoint
CREATE UNIQUE INDEX "unit_status_changes_version" ON "unit_status_changes" USING btree ("unit_id","version");--> statement-breakpoint
CREATE INDEX "units_by_company" ON "units" USING btree ("company_id");--> statement-breakpoint
CREATE UNIQUE INDEX "units_active_number" ON "units" USING btree (lower("unit_number")) WHERE "units"."archived_at" is null;--> statement-breakpoint
CREATE INDEX "verandas_by_unit" ON "verandas" USING btree ("unit_id");--> statement-breakpoint
CREATE INDEX "passkeys_by_user" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "payments_by_invoice" ON "payments" USING btree ("invoice_id","seq");--> statement-breakpoint
CREATE INDEX "payments_by_membership_charge" ON "payments" USING btree ("membership_charge_id","seq");--> statement-breakpoint
CREATE INDEX "payments_by_creator" ON "payments" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "payments_to_reconcile" ON "payments" USING btree ("seq") WHERE "payments"."needs_reconciliation";--> statement-breakpoint
CREATE INDEX "payments_to_refund" ON "payments" USING btree ("at","id") WHERE "payments"."excess_cents" > "payments"."refunded_cents";--> statement-breakpoint
CREATE UNIQUE INDEX "payments_provider_id" ON "payments" USING btree ("reference") WHERE "payments"."method" = 'card';--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_live_attempt" ON "payments" USING btree (coalesce("invoice_id", "membership_charge_id")) WHERE "payments"."status" in ('pending', 'authorized');--> statement-breakpoint
CREATE UNIQUE INDEX "companies_active_name" ON "companies" USING btree (lower("name")) WHERE "companies"."archived_at" is null;--> statement-breakpoint
CREATE INDEX "users_by_company" ON "users" USING btree ("company_id","name","id");--> statement-breakpoint
CREATE INDEX "users_by_name" ON "users" USING btree ("name","id");--> statement-breakpoint
CREATE INDEX "users_by_desk" ON "users" USING btree ("staff_desk") WHERE "users"."staff_desk" is not null;--> statement-breakpoint
CREATE INDEX "users_admins" ON "users" USING btree ("company_id") WHERE "users"."role" = 'admin';--> statement-breakpoint
CREATE INDEX "users_former" ON "users" USING btree ("name","id") WHERE "users"."deactivated_at" is not null and "users"."erased_at" is null;--> statement-breakpoint
CREATE INDEX "photos_unattached" ON "photos" USING btree ("created_at") WHERE not "photos"."is_attached";--> statement-breakpoint
CREATE INDEX "planned_changes_by_start" ON "planned_changes" USING btree ("state","starts_at","id");--> statement-breakpoint
CREATE INDEX "request_events_by_request" ON "request_events" USING btree ("request_id","seq");--> statement-breakpoint
CREATE INDEX "request_events_by_photo" ON "request_events" USING btree ("photo_id") WHERE "request_events"."photo_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "service_requests_number" ON "service_requests" USING btree ("number");--> statement-breakpoint
CREATE INDEX "service_requests_by_creator" ON "service_requests" USING btree ("created_by","number");--> statement-breakpoint
CREATE INDEX "service_requests_by_company" ON "service_requests" USING btree ("company_id","number");--> statement-breakpoint
CREATE INDEX "service_requests_by_status" ON "service_requests" USING btree ("status","number");--> statement-breakpoint
CREATE INDEX "service_requests_open" ON "service_requests" USING btree ("due_at","number") WHERE "service_requests"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "service_requests_closed" ON "service_requests" USING btree ("closed_at","number") WHERE "service_requests"."closed_at" is not null;--> statement-breakpoint
CREATE INDEX "service_requests_search" ON "service_requests" USING gin ("title_terms");--> statement-breakpoint
CREATE INDEX "service_requests_follow_ups" ON "service_requests" USING btree ("follow_up_of_id") WHERE "service_requests"."follow_up_of_id" is not null;--> statement-breakpoint
CREATE INDEX "service_requests_by_photo" ON "service_requests" USING btree ("photo_id") WHERE "service_requests"."photo_id" is not null;--> statement-breakpoint
CREATE INDEX "bookings_by_start" ON "bookings" USING btree ("start","id");--> statement-breakpoint
CREATE INDEX "bookings_by_user" ON "bookings" USING btree ("user_id","start","id");--> statement-breakpoint
CREATE INDEX "bookings_by_company" ON "bookings" USING btree ("company_id","start","id");--> statement-breakpoint
CREATE INDEX "room_closures_by_end" ON "room_closures" USING btree ("end");--> statement-breakpoint
CREATE UNIQUE INDEX "rooms_active_name" ON "rooms" USING btree (lower("name")) WHERE "rooms"."active";--> statement-breakpoint
CREATE UNIQUE INDEX "visits_pass_token" ON "visits" USING btree ("pass_token");--> statement-breakpoint
CREATE UNIQUE INDEX "visits_pass_code" ON "visits" USING btree ("pass_code");--> statement-breakpoint
CREATE INDEX "visits_by_date" ON "visits" USING btree ("date","window_start","id");--> statement-breakpoint
CREATE INDEX "visits_by_company" ON "visits" USING btree ("company_id","date","window_start","id");--> statement-breakpoint
CREATE INDEX "visits_by_host" ON "visits" USING btree ("host_id","date");--> statement-breakpoint
CREATE INDEX "visits_by_creator" ON "visits" USING btree ("created_by","date");--> statement-breakpoint
CREATE INDEX "visits_by_group" ON "visits" USING btree ("group_id") WHERE "visits"."group_id" is not null;--> statement-breakpoint
CREATE INDEX "visits_not_erased" ON "visits" USING btree ("date") WHERE "visits"."erased_at" is null;