import { HttpStatus, Injectable } from '@nestjs/common';

import { getSqlState } from '../database/database-errors.js';
import { ApiException } from '../http/api-exception.js';
import { foldText, hasTrigram } from './fold-text.js';
import { getBoxRadiusM } from './geometry.js';
import { PlaceSearchRepository, type SearchFilter } from './place-search.repository.js';
import { MAX_RESULT_COUNT, type SearchQuery, type SearchResult } from './places.schemas.js';

const INITIAL_RADIUS_M = 4_000;
const MIN_GROWTH_FACTOR = 1.5;
const MAX_GROWTH_FACTOR = 4;

/** A name counts as rare when a circle at least this large holds fewer than this many matches. */
const RARE_NAME_RADIUS_M = 64_000;
const RARE_NAME_MATCH_COUNT = 3;

const QUERY_CANCELED_SQL_STATE = '57014';

@Injectable()
export class PlaceSearchService {
  constructor(private readonly repository: PlaceSearchRepository) {}

  async searchPlaces({ q: searchText = '', category, bbox }: SearchQuery): Promise<SearchResult[]> {
    const foldedText = foldText(searchText);
    if (!foldedText && !category) {
      return [];
    }

    try {
      return await this.searchOutward({ foldedText, category, bbox });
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

  private async searchOutward(filter: SearchFilter): Promise<SearchResult[]> {
    // A larger circle would cost nearly as much as the whole box.
    const maxRadiusM = getBoxRadiusM(filter.bbox) / 2;
    let radiusM = INITIAL_RADIUS_M;
    let canUseNameIndex = hasTrigram(filter.foldedText);

    while (radiusM < maxRadiusM) {
      const nearbyMatches = await this.repository.findByLocationIndex(filter, radiusM);

      // A full page inside a circle is final, because every other match is farther away.
      if (nearbyMatches.length === MAX_RESULT_COUNT) {
        return nearbyMatches;
      }

      const isRareName =
        radiusM >= RARE_NAME_RADIUS_M && nearbyMatches.length < RARE_NAME_MATCH_COUNT;
      if (isRareName && canUseNameIndex) {
        const matches = await this.repository.findByNameIndex(filter);
        if (matches) {
          return matches;
        }

        canUseNameIndex = false;
      }

      radiusM *= getRadiusGrowthFactor(nearbyMatches.length);
    }

    return this.repository.findByLocationIndex(filter);
  }
}

/** Aims at a page and a half in the next circle, assuming that matches grow with the area. */
function getRadiusGrowthFactor(matchCount: number): number {
  const factor = Math.sqrt((1.5 * MAX_RESULT_COUNT) / matchCount);

  return Math.min(Math.max(factor, MIN_GROWTH_FACTOR), MAX_GROWTH_FACTOR);
}
