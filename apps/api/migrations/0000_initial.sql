CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('owner', 'staff', 'admin');--> statement-breakpoint
CREATE TYPE "public"."booking_source" AS ENUM('online', 'phone', 'walk_in');--> statement-breakpoint
CREATE TYPE "public"."booking_status" AS ENUM('scheduled', 'in_progress', 'completed', 'cancelled', 'no_show');--> statement-breakpoint
CREATE TYPE "public"."device_platform" AS ENUM('ios', 'android', 'local');--> statement-breakpoint
CREATE TABLE "attempts" (
	"subject" text NOT NULL,
	"rule" text NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "attempts_subject_rule_pk" PRIMARY KEY("subject","rule")
);
--> statement-breakpoint
CREATE TABLE "mailed_codes" (
	"email_digest" text NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "mailed_codes_email_digest_purpose_pk" PRIMARY KEY("email_digest","purpose")
);
--> statement-breakpoint
CREATE TABLE "secrets" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"family_digest" text NOT NULL,
	"token_digest" text NOT NULL,
	"rotation_key" text,
	"browser" text,
	"system" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_family" UNIQUE("family_digest")
);
--> statement-breakpoint
CREATE TABLE "sign_ups" (
	"email" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"password_hash" text NOT NULL,
	"locale" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"role" "role" DEFAULT 'owner' NOT NULL,
	"unit_id" uuid,
	"locale" text DEFAULT 'en' NOT NULL,
	"reminders_enabled" boolean DEFAULT true NOT NULL,
	"email_enabled" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "user_profiles_email" UNIQUE("email"),
	CONSTRAINT "user_profiles_staff_unit" CHECK (("user_profiles"."role" = 'staff') = ("user_profiles"."unit_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"by_user_id" uuid,
	"action" text NOT NULL,
	"unit_id" uuid,
	"service_type_id" uuid,
	"user_id" uuid,
	"changes" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"protocol" text NOT NULL,
	"owner_id" uuid,
	"guest_id" uuid,
	"motorcycle_id" uuid,
	"unit_id" uuid NOT NULL,
	"service_type_id" uuid NOT NULL,
	"source" "booking_source" NOT NULL,
	"plate" text,
	"model" text,
	"service_name" text NOT NULL,
	"duration_minutes" integer NOT NULL,
	"timezone" text NOT NULL,
	"mileage_km" integer NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"local_date" date NOT NULL,
	"local_time" text NOT NULL,
	"problem" text,
	"contact_phone" text,
	"status" "booking_status" DEFAULT 'scheduled' NOT NULL,
	"cancel_reason" text,
	"waiting_for_parts" boolean DEFAULT false NOT NULL,
	"expected_ready_at" timestamp (3) with time zone,
	"work_done" text,
	"total_minor" bigint,
	"currency" text,
	"next_due_date" date,
	"next_due_km" integer,
	"idempotency_key" text,
	"request_digest" text,
	"revision" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"scheduled_at" timestamp (3) with time zone NOT NULL,
	"reminded_at" timestamp (3) with time zone,
	"started_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	"cancelled_at" timestamp (3) with time zone,
	"no_show_at" timestamp (3) with time zone,
	CONSTRAINT "bookings_protocol" UNIQUE("protocol"),
	CONSTRAINT "bookings_mileage" CHECK ("bookings"."mileage_km" between 0 and 999999),
	CONSTRAINT "bookings_total" CHECK ("bookings"."total_minor" >= 0)
);
--> statement-breakpoint
CREATE TABLE "protocol_counters" (
	"date" date PRIMARY KEY NOT NULL,
	"last" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unit_days" (
	"unit_id" uuid NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "unit_days_unit_id_date_pk" PRIMARY KEY("unit_id","date")
);
--> statement-breakpoint
CREATE TABLE "guests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"unit_id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "due_notices" (
	"motorcycle_id" uuid NOT NULL,
	"service_type_id" uuid NOT NULL,
	"last_done_on" date NOT NULL,
	CONSTRAINT "due_notices_pk" PRIMARY KEY("motorcycle_id","service_type_id","last_done_on")
);
--> statement-breakpoint
CREATE TABLE "due_sweep" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"after_id" uuid
);
--> statement-breakpoint
CREATE TABLE "interval_overrides" (
	"motorcycle_id" uuid NOT NULL,
	"service_type_id" uuid NOT NULL,
	"interval_km" integer,
	"interval_months" integer,
	CONSTRAINT "interval_overrides_motorcycle_id_service_type_id_pk" PRIMARY KEY("motorcycle_id","service_type_id")
);
--> statement-breakpoint
CREATE TABLE "logbook_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"motorcycle_id" uuid NOT NULL,
	"date" date NOT NULL,
	"mileage_km" integer,
	"description" text NOT NULL,
	"cost_minor" bigint,
	"currency" text,
	"notes" text,
	"service_type_id" uuid,
	"imported_as" text,
	"idempotency_key" text,
	CONSTRAINT "logbook_entries_mileage" CHECK ("logbook_entries"."mileage_km" between 0 and 999999),
	CONSTRAINT "logbook_entries_cost" CHECK ("logbook_entries"."cost_minor" >= 0),
	CONSTRAINT "logbook_entries_currency" CHECK (("logbook_entries"."cost_minor" is null) = ("logbook_entries"."currency" is null))
);
--> statement-breakpoint
CREATE TABLE "odometer_readings" (
	"motorcycle_id" uuid NOT NULL,
	"date" date NOT NULL,
	"mileage_km" integer NOT NULL,
	CONSTRAINT "odometer_readings_motorcycle_id_date_pk" PRIMARY KEY("motorcycle_id","date")
);
--> statement-breakpoint
CREATE TABLE "record_links" (
	"motorcycle_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "record_links_token" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "motorcycles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"guest_id" uuid,
	"model" text NOT NULL,
	"plate" text NOT NULL,
	"colour" text,
	"year" integer,
	"mileage_km" integer NOT NULL,
	"mileage_at" timestamp (3) with time zone NOT NULL,
	"mileage_booking_id" uuid,
	"distance_unit" text DEFAULT 'km' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "motorcycles_plate_per_owner" UNIQUE("owner_id","plate"),
	CONSTRAINT "motorcycles_one_keeper" CHECK (num_nonnulls("motorcycles"."owner_id", "motorcycles"."guest_id") = 1),
	CONSTRAINT "motorcycles_plate" CHECK ("motorcycles"."plate" ~ '^[A-Z0-9-]{5,10}$'),
	CONSTRAINT "motorcycles_year" CHECK ("motorcycles"."year" between 1950 and 9999),
	CONSTRAINT "motorcycles_mileage" CHECK ("motorcycles"."mileage_km" between 0 and 999999)
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"notice_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"reason" text,
	"receipt_id" text,
	"due_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "deliveries_notice_id_recipient_id_pk" PRIMARY KEY("notice_id","recipient_id")
);
--> statement-breakpoint
CREATE TABLE "device_registrations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"platform" "device_platform" NOT NULL,
	"push_token" text NOT NULL,
	"endpoint_id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "device_registrations_token" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "notices_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"booking_id" uuid,
	"motorcycle_id" uuid,
	"facts" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"owner_id" uuid,
	"unit_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	"comment" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ratings_one_per_booking" UNIQUE("booking_id"),
	CONSTRAINT "ratings_stars" CHECK ("ratings"."stars" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "booking_updates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"position" bigserial NOT NULL,
	"kind" text NOT NULL,
	"text" text,
	"announced_at" timestamp (3) with time zone,
	"by_user_id" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "extra_work" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"position" bigserial NOT NULL,
	"description" text,
	"price_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"proposed_at" timestamp (3) with time zone NOT NULL,
	"approved" boolean,
	"answered_via" text,
	"answered_by_user_id" uuid,
	"answered_at" timestamp (3) with time zone,
	CONSTRAINT "extra_work_price" CHECK ("extra_work"."price_minor" >= 0),
	CONSTRAINT "extra_work_whole_answer" CHECK (num_nonnulls("extra_work"."approved", "extra_work"."answered_via", "extra_work"."answered_at") in (0, 3))
);
--> statement-breakpoint
CREATE TABLE "status_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"position" bigserial NOT NULL,
	"from_status" "booking_status",
	"to_status" "booking_status" NOT NULL,
	"by_user_id" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "closures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"unit_id" uuid NOT NULL,
	"from_local" text NOT NULL,
	"to_local" text NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "closures_order" CHECK ("closures"."from_local" < "closures"."to_local")
);
--> statement-breakpoint
CREATE TABLE "past_capacities" (
	"unit_id" uuid NOT NULL,
	"until" date NOT NULL,
	"capacity" jsonb NOT NULL,
	CONSTRAINT "past_capacities_unit_id_until_pk" PRIMARY KEY("unit_id","until")
);
--> statement-breakpoint
CREATE TABLE "service_types" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"duration_minutes" integer NOT NULL,
	"interval_km" integer,
	"interval_months" integer,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "service_types_duration" CHECK ("service_types"."duration_minutes" > 0)
);
--> statement-breakpoint
CREATE TABLE "units" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"address_text" text NOT NULL,
	"city" text NOT NULL,
	"phone" text,
	"hours" jsonb NOT NULL,
	"breaks" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"slot_minutes" integer NOT NULL,
	"capacity_per_slot" integer NOT NULL,
	"lifts" integer,
	"timezone" text NOT NULL,
	"currency" text,
	"service_type_ids" uuid[],
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "units_slot_minutes" CHECK ("units"."slot_minutes" between 5 and 1440),
	CONSTRAINT "units_capacity" CHECK ("units"."capacity_per_slot" > 0),
	CONSTRAINT "units_lifts" CHECK ("units"."lifts" > 0)
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_user_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."user_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_profiles" ADD CONSTRAINT "user_profiles_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_by_user_id_user_profiles_id_fk" FOREIGN KEY ("by_user_id") REFERENCES "public"."user_profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_service_type_id_service_types_id_fk" FOREIGN KEY ("service_type_id") REFERENCES "public"."service_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_user_id_user_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."user_profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_owner_id_user_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."user_profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_guest_id_guests_id_fk" FOREIGN KEY ("guest_id") REFERENCES "public"."guests"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_motorcycle_id_motorcycles_id_fk" FOREIGN KEY ("motorcycle_id") REFERENCES "public"."motorcycles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_service_type_id_service_types_id_fk" FOREIGN KEY ("service_type_id") REFERENCES "public"."service_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unit_days" ADD CONSTRAINT "unit_days_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guests" ADD CONSTRAINT "guests_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "due_notices" ADD CONSTRAINT "due_notices_motorcycle_id_motorcycles_id_fk" FOREIGN KEY ("motorcycle_id") REFERENCES "public"."motorcycles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "due_notices" ADD CONSTRAINT "due_notices_service_type_id_service_types_id_fk" FOREIGN KEY ("service_type_id") REFERENCES "public"."service_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interval_overrides" ADD CONSTRAINT "interval_overrides_motorcycle_id_motorcycles_id_fk" FOREIGN KEY ("motorcycle_id") REFERENCES "public"."motorcycles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interval_overrides" ADD CONSTRAINT "interval_overrides_service_type_id_service_types_id_fk" FOREIGN KEY ("service_type_id") REFERENCES "public"."service_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logbook_entries" ADD CONSTRAINT "logbook_entries_motorcycle_id_motorcycles_id_fk" FOREIGN KEY ("motorcycle_id") REFERENCES "public"."motorcycles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logbook_entries" ADD CONSTRAINT "logbook_entries_service_type_id_service_types_id_fk" FOREIGN KEY ("service_type_id") REFERENCES "public"."service_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "odometer_readings" ADD CONSTRAINT "odometer_readings_motorcycle_id_motorcycles_id_fk" FOREIGN KEY ("motorcycle_id") REFERENCES "public"."motorcycles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_links" ADD CONSTRAINT "record_links_motorcycle_id_motorcycles_id_fk" FOREIGN KEY ("motorcycle_id") REFERENCES "public"."motorcycles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "motorcycles" ADD CONSTRAINT "motorcycles_owner_id_user_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."user_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "motorcycles" ADD CONSTRAINT "motorcycles_guest_id_guests_id_fk" FOREIGN KEY ("guest_id") REFERENCES "public"."guests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_registrations" ADD CONSTRAINT "device_registrations_user_id_user_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."user_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_registrations" ADD CONSTRAINT "device_registrations_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_user_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."user_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_motorcycle_id_motorcycles_id_fk" FOREIGN KEY ("motorcycle_id") REFERENCES "public"."motorcycles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_owner_id_user_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."user_profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_updates" ADD CONSTRAINT "booking_updates_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_updates" ADD CONSTRAINT "booking_updates_by_user_id_user_profiles_id_fk" FOREIGN KEY ("by_user_id") REFERENCES "public"."user_profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "extra_work" ADD CONSTRAINT "extra_work_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "extra_work" ADD CONSTRAINT "extra_work_answered_by_user_id_user_profiles_id_fk" FOREIGN KEY ("answered_by_user_id") REFERENCES "public"."user_profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "status_events" ADD CONSTRAINT "status_events_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "status_events" ADD CONSTRAINT "status_events_by_user_id_user_profiles_id_fk" FOREIGN KEY ("by_user_id") REFERENCES "public"."user_profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closures" ADD CONSTRAINT "closures_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "past_capacities" ADD CONSTRAINT "past_capacities_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attempts_by_expiry" ON "attempts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_by_expiry" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "user_profiles_team" ON "user_profiles" USING btree (lower(left("name", 40)),"id") WHERE "user_profiles"."role" <> 'owner';--> statement-breakpoint
CREATE INDEX "audit_entries_by_author" ON "audit_entries" USING btree ("by_user_id");--> statement-breakpoint
CREATE INDEX "audit_entries_by_user" ON "audit_entries" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_one_active_per_motorcycle" ON "bookings" USING btree ("motorcycle_id") WHERE "bookings"."status" in ('scheduled', 'in_progress');--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_idempotency_key" ON "bookings" USING btree ("idempotency_key") WHERE "bookings"."idempotency_key" is not null;--> statement-breakpoint
CREATE INDEX "bookings_active_by_day" ON "bookings" USING btree ("unit_id","local_date") WHERE "bookings"."status" in ('scheduled', 'in_progress');--> statement-breakpoint
CREATE INDEX "bookings_by_day" ON "bookings" USING btree ("unit_id","local_date");--> statement-breakpoint
CREATE INDEX "bookings_by_owner" ON "bookings" USING btree ("owner_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "bookings_by_motorcycle" ON "bookings" USING btree ("motorcycle_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "bookings_by_guest" ON "bookings" USING btree ("guest_id") WHERE "bookings"."guest_id" is not null;--> statement-breakpoint
CREATE INDEX "logbook_entries_by_date" ON "logbook_entries" USING btree ("motorcycle_id","date");--> statement-breakpoint
CREATE UNIQUE INDEX "logbook_entries_idempotency_key" ON "logbook_entries" USING btree ("motorcycle_id","idempotency_key") WHERE "logbook_entries"."idempotency_key" is not null;--> statement-breakpoint
CREATE INDEX "motorcycles_by_guest" ON "motorcycles" USING btree ("guest_id") WHERE "motorcycles"."guest_id" is not null;--> statement-breakpoint
CREATE INDEX "deliveries_pending" ON "deliveries" USING btree ("recipient_id") WHERE "deliveries"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "deliveries_awaiting_receipt" ON "deliveries" USING btree ("due_at") WHERE "deliveries"."receipt_id" is not null;--> statement-breakpoint
CREATE INDEX "deliveries_by_age" ON "deliveries" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "device_registrations_by_user" ON "device_registrations" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "device_registrations_by_session" ON "device_registrations" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "notices_by_user" ON "notices" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "notices_by_age" ON "notices" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "notices_by_motorcycle" ON "notices" USING btree ("motorcycle_id") WHERE "notices"."motorcycle_id" is not null;--> statement-breakpoint
CREATE INDEX "ratings_by_unit" ON "ratings" USING btree ("unit_id","created_at","id");--> statement-breakpoint
CREATE INDEX "ratings_by_owner" ON "ratings" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "booking_updates_by_booking" ON "booking_updates" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "booking_updates_by_user" ON "booking_updates" USING btree ("by_user_id");--> statement-breakpoint
CREATE INDEX "extra_work_by_booking" ON "extra_work" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "extra_work_by_user" ON "extra_work" USING btree ("answered_by_user_id");--> statement-breakpoint
CREATE INDEX "status_events_by_booking" ON "status_events" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "status_events_by_user" ON "status_events" USING btree ("by_user_id");--> statement-breakpoint
CREATE INDEX "closures_by_unit" ON "closures" USING btree ("unit_id","to_local");