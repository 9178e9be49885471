import { HttpStatus, Injectable } from '@nestjs/common';
import { and, arrayContains, like, type SQL, sql } from 'drizzle-orm';

import { getSqlState } from '../database/database-errors.js';
import { ApiException } from '../http/api-exception.js';
import { foldText } from './fold-text.js';
import { type Coordinates, getBoxCenter, getBoxRadiusM } from './geometry.js';
import { osmPlaceTable } from './osm-place.table.js';
import { PlacesDatabase } from './places-database.js';
import { MAX_RESULT_COUNT, type SearchQuery, type SearchResult } from './places.schemas.js';
import { getDistanceM, isInBox, isInCircle } from './spatial-sql.js';

const INITIAL_RADIUS_M = 1_000;
const RADIUS_GROWTH_FACTOR = 4;
const QUERY_CANCELED_SQL_STATE = '57014';

const { providerId, name, searchName, categories, location, address, hours } = osmPlaceTable;

@Injectable()
export class PlaceSearchService {
  constructor(private readonly places: PlacesDatabase) {}

  async searchPlaces(query: SearchQuery): Promise<SearchResult[]> {
    try {
      return await this.searchOutward(query);
    } catch (error) {
      if (getSqlState(error) !== QUERY_CANCELED_SQL_STATE) {
        throw error;
      }

      throw new ApiException(
        HttpStatus.UNPROCESSABLE_ENTITY,
        'search_timeout',
        'The search exceeded its time limit; retry with a smaller bbox or a longer q',
      );
    }
  }

  /** A full page inside a circle is the final answer, because every other match is farther away. */
  private async searchOutward({ q = '', category, bbox }: SearchQuery): Promise<SearchResult[]> {
    const foldedText = foldText(q);
    if (!foldedText && !category) {
      return [];
    }

    const center = getBoxCenter(bbox);
    const isMatch = and(
      isInBox(location, bbox),
      foldedText ? like(searchName, `%${escapeLikePattern(foldedText)}%`) : undefined,
      category && arrayContains(categories, [category]),
    );

    const maxRadiusM = getBoxRadiusM(bbox) / 2;
    for (let radiusM = INITIAL_RADIUS_M; radiusM < maxRadiusM; radiusM *= RADIUS_GROWTH_FACTOR) {
      const results = await this.findNearest(
        center,
        and(isMatch, isInCircle(location, center, radiusM)),
      );
      if (results.length === MAX_RESULT_COUNT) {
        return results;
      }
    }

    return this.findNearest(center, isMatch);
  }

  private findNearest(center: Coordinates, condition?: SQL): Promise<SearchResult[]> {
    const lat = sql<number>`${location}[1]`;
    const lng = sql<number>`${location}[0]`;

    return this.places.database
      .select({ providerId, name, lat, lng, address, hours })
      .from(osmPlaceTable)
      .where(condition)
      .orderBy(getDistanceM(location, center), providerId)
      .limit(MAX_RESULT_COUNT);
  }
}

function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}
