DROP INDEX "bookings_by_day";--> statement-breakpoint
DROP INDEX "bookings_by_owner";--> statement-breakpoint
DROP INDEX "bookings_by_guest";--> statement-breakpoint
CREATE INDEX "bookings_by_day" ON "bookings" USING btree ("unit_id","local_date","status","source","started_at","completed_at");--> statement-breakpoint
CREATE INDEX "bookings_by_owner" ON "bookings" USING btree ("owner_id","starts_at","id","unit_id");--> statement-breakpoint
CREATE INDEX "bookings_by_guest" ON "bookings" USING btree ("guest_id","starts_at","id","unit_id") WHERE "bookings"."guest_id" is not null;