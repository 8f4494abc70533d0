CREATE TABLE "worker_heartbeats" (
	"worker_pool_id" text PRIMARY KEY NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"phone" text,
	"password_hash" text NOT NULL,
	"biometric_enabled" boolean DEFAULT false NOT NULL,
	"notifications_enabled" boolean DEFAULT true NOT NULL,
	"push_token" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"source_event_id" text,
	"hazard_key" text,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"severity" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"channels" text[] NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"is_edited" boolean DEFAULT false NOT NULL,
	"match_reason" text,
	"update_reasons" text[] DEFAULT '{}' NOT NULL,
	"replaced_event" text,
	"edited_source_event_id" text,
	"unlisted_at" timestamp (3) with time zone,
	"previous_alert_id" uuid,
	"replaced_by_alert_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_by" uuid,
	"approved_by" uuid,
	"approved_at" timestamp (3) with time zone,
	"sent_at" timestamp (3) with time zone,
	CONSTRAINT "alerts_approval_required" CHECK (status not in ('approved', 'sent') or approved_at is not null),
	CONSTRAINT "alerts_sent_at_matches_status" CHECK ((status = 'sent') = (sent_at is not null))
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"alert_id" uuid NOT NULL,
	"type" text NOT NULL,
	"actor_user_id" uuid,
	"subject_user_id" uuid,
	"request_id" uuid,
	"details" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"membership_id" uuid NOT NULL,
	"emailed_at" timestamp (3) with time zone,
	"accepted_at" timestamp (3) with time zone,
	CONSTRAINT "invites_membershipId_unique" UNIQUE("membership_id")
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"membership_id" uuid NOT NULL,
	"session_token_hash" text NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"previous_refresh_token_hash" text,
	"refreshed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_sessionTokenHash_unique" UNIQUE("session_token_hash"),
	CONSTRAINT "sessions_refreshTokenHash_unique" UNIQUE("refresh_token_hash"),
	CONSTRAINT "sessions_previousRefreshTokenHash_unique" UNIQUE("previous_refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "throttle_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "channels" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"type" text NOT NULL,
	"target" text NOT NULL,
	"last_test_at" timestamp (3) with time zone,
	"last_test_result" text,
	"last_test_failure_cause" text,
	"last_test_failed_addresses" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"alert_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"request_id" uuid,
	"response" text NOT NULL,
	"note" text,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"superseded_request_ids" uuid[] DEFAULT '{}' NOT NULL,
	"help_request_id" uuid,
	CONSTRAINT "check_ins_alert_id_user_id_pk" PRIMARY KEY("alert_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "help_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"alert_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"note" text,
	"status" text DEFAULT 'open' NOT NULL,
	"has_recipients" boolean NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"device_time_ms" bigint DEFAULT 0 NOT NULL,
	"tap_count" integer DEFAULT 1 NOT NULL,
	"handled_by" uuid,
	"handled_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"alert_id" uuid PRIMARY KEY NOT NULL,
	"reminded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"alert_id" uuid NOT NULL,
	"channel_id" uuid,
	"channel_type" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"failure_cause" text,
	"delivered_addresses" text[] DEFAULT '{}' NOT NULL,
	"failed_addresses" text[] DEFAULT '{}' NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"alert_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"received_at" timestamp (3) with time zone,
	"emailed_at" timestamp (3) with time zone,
	"emailed_reminder_id" uuid,
	CONSTRAINT "receipts_alert_id_user_id_pk" PRIMARY KEY("alert_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "draft_notifications" (
	"alert_id" uuid PRIMARY KEY NOT NULL,
	"notified_at" timestamp (3) with time zone NOT NULL,
	"reminded_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "issue_reports" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"category" text NOT NULL,
	"description" text NOT NULL,
	"app_version" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "issue_reports_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "zone_outlines" (
	"zone_code" text PRIMARY KEY NOT NULL,
	"detailed_geometry" jsonb,
	"detailed_point_count" integer DEFAULT 0 NOT NULL,
	"coarse_geometry" jsonb,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"next_fetch_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"site_ids" uuid[] NOT NULL,
	"status" text NOT NULL,
	"invited_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "organizations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"subscription_active" boolean DEFAULT true NOT NULL,
	"public_alerts_enabled" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"zone_codes" text[] NOT NULL,
	"lookup_zone_codes" text[] DEFAULT '{}' NOT NULL,
	"time_zone" text,
	"is_hub" boolean DEFAULT false NOT NULL,
	"archived_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "weather_rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"event_types" text[] NOT NULL,
	"min_severity" text NOT NULL,
	"auto_draft" boolean NOT NULL,
	CONSTRAINT "weather_rules_siteId_unique" UNIQUE("site_id")
);
--> statement-breakpoint
CREATE TABLE "feed_states" (
	"source" text PRIMARY KEY NOT NULL,
	"first_attempt_at" timestamp (3) with time zone NOT NULL,
	"last_success_at" timestamp (3) with time zone,
	"consecutive_failure_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone,
	"outage_notified_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "point_queries" (
	"site_id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"source_event_ids" text[] NOT NULL,
	"is_outside_coverage" boolean DEFAULT false NOT NULL,
	"attempted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "source_events" (
	"id" text PRIMARY KEY NOT NULL,
	"source" text NOT NULL,
	"hazard_key" text NOT NULL,
	"action" text DEFAULT 'issue' NOT NULL,
	"event" text NOT NULL,
	"severity" text NOT NULL,
	"sender_name" text,
	"headline" text,
	"description" text,
	"instruction" text,
	"area_polygon" jsonb,
	"zone_codes" text[] NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"effective" timestamp (3) with time zone NOT NULL,
	"expires" timestamp (3) with time zone NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"has_stated_end" boolean DEFAULT true NOT NULL,
	"is_listed" boolean
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_source_event_id_source_events_id_fk" FOREIGN KEY ("source_event_id") REFERENCES "public"."source_events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_edited_source_event_id_source_events_id_fk" FOREIGN KEY ("edited_source_event_id") REFERENCES "public"."source_events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_edited_by_users_id_fk" FOREIGN KEY ("edited_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_approved_by_users_id_fk" FOREIGN KEY ("approved_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channels" ADD CONSTRAINT "channels_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channels" ADD CONSTRAINT "channels_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_help_request_id_help_requests_id_fk" FOREIGN KEY ("help_request_id") REFERENCES "public"."help_requests"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "help_requests" ADD CONSTRAINT "help_requests_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "help_requests" ADD CONSTRAINT "help_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "help_requests" ADD CONSTRAINT "help_requests_handled_by_users_id_fk" FOREIGN KEY ("handled_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "draft_notifications" ADD CONSTRAINT "draft_notifications_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issue_reports" ADD CONSTRAINT "issue_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issue_reports" ADD CONSTRAINT "issue_reports_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weather_rules" ADD CONSTRAINT "weather_rules_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "point_queries" ADD CONSTRAINT "point_queries_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_source_event_id_site_id_index" ON "alerts" USING btree ("source_event_id","site_id");--> statement-breakpoint
CREATE INDEX "alerts_edited_source_event_id_index" ON "alerts" USING btree ("edited_source_event_id") WHERE edited_source_event_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_one_draft_per_hazard" ON "alerts" USING btree ("site_id","hazard_key") WHERE status in ('pending', 'held');--> statement-breakpoint
CREATE INDEX "alerts_hazard_key_site_id_index" ON "alerts" USING btree ("hazard_key","site_id");--> statement-breakpoint
CREATE INDEX "alerts_site_feed" ON "alerts" USING btree ("site_id","sent_at","id") WHERE status = 'sent';--> statement-breakpoint
CREATE INDEX "alerts_organization_feed" ON "alerts" USING btree ("org_id","sent_at","id") WHERE status = 'sent';--> statement-breakpoint
CREATE INDEX "audit_events_alert_id_id_index" ON "audit_events" USING btree ("alert_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "audit_events_alert_id_actor_user_id_request_id_index" ON "audit_events" USING btree ("alert_id","actor_user_id","request_id");--> statement-breakpoint
CREATE INDEX "password_resets_user_id_index" ON "password_resets" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_membership_id_index" ON "sessions" USING btree ("membership_id");--> statement-breakpoint
CREATE INDEX "channels_site_id_index" ON "channels" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "check_ins_user_id_index" ON "check_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "check_ins_help_request_id_index" ON "check_ins" USING btree ("help_request_id") WHERE help_request_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "help_requests_one_unresolved_per_member" ON "help_requests" USING btree ("alert_id","user_id") WHERE status <> 'resolved';--> statement-breakpoint
CREATE INDEX "help_requests_alert_id_index" ON "help_requests" USING btree ("alert_id");--> statement-breakpoint
CREATE INDEX "help_requests_user_id_index" ON "help_requests" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "deliveries_alert_id_channel_id_index" ON "deliveries" USING btree ("alert_id","channel_id");--> statement-breakpoint
CREATE INDEX "deliveries_channel_id_index" ON "deliveries" USING btree ("channel_id");--> statement-breakpoint
CREATE INDEX "deliveries_failed" ON "deliveries" USING btree ("updated_at") WHERE status = 'failed';--> statement-breakpoint
CREATE INDEX "receipts_user_id_index" ON "receipts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "issue_reports_created_at_index" ON "issue_reports" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_org_id_email_index" ON "memberships" USING btree ("org_id","email");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_one_active_per_user" ON "memberships" USING btree ("user_id") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_email_index" ON "memberships" USING btree ("email");--> statement-breakpoint
CREATE INDEX "memberships_site_ids_index" ON "memberships" USING gin ("site_ids");--> statement-breakpoint
CREATE INDEX "sites_org_id_index" ON "sites" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "sites_zone_codes_index" ON "sites" USING gin ("zone_codes");--> statement-breakpoint
CREATE INDEX "source_events_hazard_key_index" ON "source_events" USING btree ("hazard_key");--> statement-breakpoint
CREATE INDEX "source_events_ends_at_index" ON "source_events" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "source_events_listed" ON "source_events" USING btree ("id") WHERE is_listed;