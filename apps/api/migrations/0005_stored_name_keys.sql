DROP INDEX "user_profiles_search";--> statement-breakpoint
DROP INDEX "guests_search";--> statement-breakpoint
ALTER TABLE "user_profiles" ADD COLUMN "name_key" text GENERATED ALWAYS AS (regexp_replace(lower(normalize("name", NFD)), '[\u0300-\u036f\u2010-\u2015\u2019[:space:]''().+/%_\\-]', '', 'g')) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "guests" ADD COLUMN "name_key" text GENERATED ALWAYS AS (regexp_replace(lower(normalize("name", NFD)), '[\u0300-\u036f\u2010-\u2015\u2019[:space:]''().+/%_\\-]', '', 'g')) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "user_profiles_search" ON "user_profiles" USING gin (("name_key") gin_trgm_ops) WITH (gin_pending_list_limit=128);--> statement-breakpoint
CREATE INDEX "guests_search" ON "guests" USING gin (("name_key") gin_trgm_ops) WITH (gin_pending_list_limit=128);