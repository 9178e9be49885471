-- The included columns let a search filter and sort without reading the table.
DROP INDEX "osm_place_location_index";--> statement-breakpoint
CREATE INDEX "osm_place_location_index" ON "osm_place" USING gist ("location") INCLUDE ("provider_id", "search_name", "categories");
