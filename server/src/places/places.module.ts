import { Module } from '@nestjs/common';

import { PlaceSearchRepository } from './place-search.repository.js';
import { PlaceSearchService } from './place-search.service.js';
import { PlacesDatabase } from './places-database.js';
import { PlacesController } from './places.controller.js';
import { ReverseLookupService } from './reverse-lookup.service.js';

@Module({
  controllers: [PlacesController],
  providers: [PlacesDatabase, PlaceSearchRepository, PlaceSearchService, ReverseLookupService],
})
export class PlacesModule {}
