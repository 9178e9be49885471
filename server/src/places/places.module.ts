import { Module } from '@nestjs/common';

import { PlaceSearchService } from './place-search.service.js';
import { PlacesDatabase } from './places-database.js';
import { PlacesController } from './places.controller.js';
import { ReverseLookupService } from './reverse-lookup.service.js';

@Module({
  controllers: [PlacesController],
  providers: [PlacesDatabase, PlaceSearchService, ReverseLookupService],
})
export class PlacesModule {}
