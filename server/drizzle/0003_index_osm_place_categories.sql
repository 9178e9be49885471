DROP INDEX "osm_place_search_name_index";--> statement-breakpoint
CREATE INDEX "osm_place_search_name_index" ON "osm_place" USING gin ("search_name" gin_trgm_ops,"categories");