import { Controller, Get, Header, Query } from '@nestjs/common';
import { ApiOkResponse, ApiUnprocessableEntityResponse } from '@nestjs/swagger';

import { ApiErrorResponse, apiErrorSchema } from '../http/api-exception.js';
import { PlaceSearchService } from './place-search.service.js';
import {
  type ReverseLookupQuery,
  reverseLookupQuerySchema,
  type ReverseLookupResult,
  reverseLookupResultSchema,
  type SearchQuery,
  searchQuerySchema,
  type SearchResult,
  searchResultSchema,
} from './places.schemas.js';
import { ReverseLookupService } from './reverse-lookup.service.js';

/** Needs no sign-in. The URLs hold coordinates and search text, so no cache may store them. */
@Controller('places')
@ApiErrorResponse()
export class PlacesController {
  constructor(
    private readonly reverseLookupService: ReverseLookupService,
    private readonly placeSearchService: PlaceSearchService,
  ) {}

  @Get('reverse')
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({
    description: 'The nearest place within 50 m, else only the nearest address, else all nulls.',
    standardSchema: reverseLookupResultSchema,
  })
  lookUpPlace(
    @Query({ schema: reverseLookupQuerySchema }) query: ReverseLookupQuery,
  ): Promise<ReverseLookupResult> {
    return this.reverseLookupService.lookUpPlace(query);
  }

  @Get('search')
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({
    description: 'Up to 50 places inside bbox, nearest to its center first.',
    standardSchema: searchResultSchema.array(),
  })
  @ApiUnprocessableEntityResponse({
    description: 'search_timeout: bbox is too large for this query.',
    standardSchema: apiErrorSchema,
  })
  searchPlaces(@Query({ schema: searchQuerySchema }) query: SearchQuery): Promise<SearchResult[]> {
    return this.placeSearchService.searchPlaces(query);
  }
}
