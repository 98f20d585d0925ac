CREATE TABLE "claim_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"motorcycle_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "internal_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"position" bigserial NOT NULL,
	"text" text NOT NULL,
	"by_user_id" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "claim_codes" ADD CONSTRAINT "claim_codes_motorcycle_id_motorcycles_id_fk" FOREIGN KEY ("motorcycle_id") REFERENCES "public"."motorcycles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "internal_notes" ADD CONSTRAINT "internal_notes_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "internal_notes" ADD CONSTRAINT "internal_notes_by_user_id_user_profiles_id_fk" FOREIGN KEY ("by_user_id") REFERENCES "public"."user_profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "claim_codes_by_motorcycle" ON "claim_codes" USING btree ("motorcycle_id");--> statement-breakpoint
CREATE INDEX "claim_codes_by_expiry" ON "claim_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "internal_notes_by_booking" ON "internal_notes" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "internal_notes_by_user" ON "internal_notes" USING btree ("by_user_id");--> statement-breakpoint
CREATE INDEX "user_profiles_search" ON "user_profiles" USING gin ((regexp_replace(lower(normalize("name", NFD)), '[\u0300-\u036f\u2010-\u2015\u2019[:space:]''().+/%_\\-]', '', 'g')) gin_trgm_ops) WITH (gin_pending_list_limit=128);--> statement-breakpoint
CREATE INDEX "bookings_by_completion" ON "bookings" USING btree ("unit_id","completed_at") WHERE "bookings"."completed_at" is not null;--> statement-breakpoint
CREATE INDEX "bookings_search" ON "bookings" USING gin ((regexp_replace(lower(normalize(coalesce("plate", '') || '#' || "protocol" || '#' || coalesce("contact_phone", ''), NFD)), '[\u0300-\u036f\u2010-\u2015\u2019[:space:]''().+/%_\\-]', '', 'g')) gin_trgm_ops) WITH (gin_pending_list_limit=128);--> statement-breakpoint
CREATE INDEX "guests_by_phone" ON "guests" USING btree ("unit_id",regexp_replace(lower(normalize("phone", NFD)), '[\u0300-\u036f\u2010-\u2015\u2019[:space:]''().+/%_\\-]', '', 'g'));--> statement-breakpoint
CREATE INDEX "guests_search" ON "guests" USING gin ((regexp_replace(lower(normalize("name", NFD)), '[\u0300-\u036f\u2010-\u2015\u2019[:space:]''().+/%_\\-]', '', 'g')) gin_trgm_ops) WITH (gin_pending_list_limit=128);