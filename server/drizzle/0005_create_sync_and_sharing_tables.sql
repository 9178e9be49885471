CREATE TYPE "public"."record_type" AS ENUM('group', 'place', 'visit');--> statement-breakpoint
CREATE TABLE "invitation" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"to_code" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "membership" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"joined_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "membership_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "sync_entry" (
	"user_id" uuid NOT NULL,
	"record_type" "record_type" NOT NULL,
	"record_id" uuid NOT NULL,
	"server_changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sync_entry_record_id_user_id_record_type_pk" PRIMARY KEY("record_id","user_id","record_type")
);
--> statement-breakpoint
CREATE TABLE "user_sync_state" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"last_changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "place_group" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"name" text NOT NULL,
	"interval_days" integer NOT NULL,
	"color" text NOT NULL,
	"owner_code" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "place" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"created_by" text NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"address" text,
	"note" text,
	"provider_id" text,
	"hours_json" text,
	"group_id" uuid NOT NULL,
	"group_updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "visit" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"created_by" text NOT NULL,
	"place_id" uuid NOT NULL,
	"date" date NOT NULL
);
--> statement-breakpoint
ALTER TABLE "invitation" ADD CONSTRAINT "invitation_group_id_place_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."place_group"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitation" ADD CONSTRAINT "invitation_to_code_app_user_user_code_fk" FOREIGN KEY ("to_code") REFERENCES "public"."app_user"("user_code") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "membership" ADD CONSTRAINT "membership_group_id_place_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."place_group"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "membership" ADD CONSTRAINT "membership_user_id_app_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."app_user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_entry" ADD CONSTRAINT "sync_entry_user_id_user_sync_state_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."user_sync_state"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_sync_state" ADD CONSTRAINT "user_sync_state_user_id_app_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."app_user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "place_group" ADD CONSTRAINT "place_group_owner_code_app_user_user_code_fk" FOREIGN KEY ("owner_code") REFERENCES "public"."app_user"("user_code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "place" ADD CONSTRAINT "place_group_id_place_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."place_group"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visit" ADD CONSTRAINT "visit_place_id_place_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."place"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "invitation_group_id_index" ON "invitation" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "invitation_to_code_index" ON "invitation" USING btree ("to_code");--> statement-breakpoint
CREATE INDEX "membership_user_id_index" ON "membership" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sync_entry_feed_index" ON "sync_entry" USING btree ("user_id","server_changed_at");--> statement-breakpoint
CREATE INDEX "place_group_owner_code_index" ON "place_group" USING btree ("owner_code");--> statement-breakpoint
CREATE INDEX "place_group_id_index" ON "place" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "place_created_by_index" ON "place" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "visit_place_id_index" ON "visit" USING btree ("place_id");--> statement-breakpoint
CREATE INDEX "visit_created_by_index" ON "visit" USING btree ("created_by");