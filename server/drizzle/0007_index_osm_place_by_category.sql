-- A search within a category scans only the places of that category.
CREATE INDEX "osm_place_cafe_location_index" ON "osm_place" USING gist ("location") INCLUDE ("provider_id", "search_name") WHERE 'cafe' = ANY ("categories");--> statement-breakpoint
CREATE INDEX "osm_place_restaurant_location_index" ON "osm_place" USING gist ("location") INCLUDE ("provider_id", "search_name") WHERE 'restaurant' = ANY ("categories");--> statement-breakpoint
CREATE INDEX "osm_place_fast_food_location_index" ON "osm_place" USING gist ("location") INCLUDE ("provider_id", "search_name") WHERE 'fast_food' = ANY ("categories");--> statement-breakpoint
CREATE INDEX "osm_place_bar_location_index" ON "osm_place" USING gist ("location") INCLUDE ("provider_id", "search_name") WHERE 'bar' = ANY ("categories");--> statement-breakpoint
CREATE INDEX "osm_place_bakery_location_index" ON "osm_place" USING gist ("location") INCLUDE ("provider_id", "search_name") WHERE 'bakery' = ANY ("categories");--> statement-breakpoint
CREATE INDEX "osm_place_dessert_location_index" ON "osm_place" USING gist ("location") INCLUDE ("provider_id", "search_name") WHERE 'dessert' = ANY ("categories");--> statement-breakpoint
CREATE INDEX "osm_place_park_location_index" ON "osm_place" USING gist ("location") INCLUDE ("provider_id", "search_name") WHERE 'park' = ANY ("categories");--> statement-breakpoint
CREATE INDEX "osm_place_culture_location_index" ON "osm_place" USING gist ("location") INCLUDE ("provider_id", "search_name") WHERE 'culture' = ANY ("categories");
