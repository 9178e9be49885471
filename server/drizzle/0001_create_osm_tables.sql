CREATE TABLE "osm_address" (
	"provider_id" text PRIMARY KEY NOT NULL,
	"address" text NOT NULL,
	"location" "point" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "osm_place" (
	"provider_id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"search_name" text NOT NULL,
	"categories" text[] NOT NULL,
	"location" "point" NOT NULL,
	"address" text,
	"hours" json
);
--> statement-breakpoint
CREATE INDEX "osm_address_location_index" ON "osm_address" USING gist ("location");--> statement-breakpoint
CREATE INDEX "osm_place_location_index" ON "osm_place" USING gist ("location");--> statement-breakpoint
CREATE INDEX "osm_place_search_name_index" ON "osm_place" USING gin ("search_name" gin_trgm_ops);