import { Module } from '@nestjs/common';

import { PlaceSearchService } from './place-search.service.js';
import { PlacesController } from './places.controller.js';
import { ReverseLookupService } from './reverse-lookup.service.js';

@Module({
  controllers: [PlacesController],
  providers: [PlaceSearchService, ReverseLookupService],
})
export class PlacesModule {}
