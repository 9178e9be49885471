import { HttpStatus, Injectable } from '@nestjs/common';

import { getSqlState } from '../database/database-errors.js';
import { ApiException } from '../http/api-exception.js';
import { foldText, hasTrigram } from './fold-text.js';
import { getBoxRadiusM } from './geometry.js';
import { PlaceSearchRepository, type SearchFilter } from './place-search.repository.js';
import { MAX_RESULT_COUNT, type SearchQuery, type SearchResult } from './places.schemas.js';

const INITIAL_RADIUS_M = 4_000;
/** Exceeds a page, so that an estimate that is a little low still fills one. */
const TARGET_MATCH_COUNT = 1.5 * MAX_RESULT_COUNT;
const MIN_GROWTH_FACTOR = 1.5;
const MAX_GROWTH_FACTOR = 4;

/** A smaller circle holds too few places to tell whether a name is rare. */
const MIN_SAMPLE_RADIUS_M = 64_000;
/** Scanning a larger circle costs more than reading every match from the trigram index. */
const RARE_NAME_RADIUS_M = 300_000;
/** A category has its own index, in which a circle this much wider holds about as many places. */
const CATEGORY_RADIUS_SCALE = 3;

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
    const radiusScale = filter.category ? CATEGORY_RADIUS_SCALE : 1;
    let radiusM = INITIAL_RADIUS_M;
    let canUseNameIndex = hasTrigram(filter.foldedText);

    while (radiusM < maxRadiusM) {
      const nearbyMatches = await this.repository.findByLocationIndex(filter, radiusM);

      // A full page inside a circle is final, because every other match is farther away.
      if (nearbyMatches.length === MAX_RESULT_COUNT) {
        return nearbyMatches;
      }

      const estimatedRadiusM = estimateRequiredRadiusM(radiusM, nearbyMatches.length);
      const isRareName =
        radiusM >= MIN_SAMPLE_RADIUS_M * radiusScale &&
        estimatedRadiusM > RARE_NAME_RADIUS_M * radiusScale;
      if (isRareName && canUseNameIndex) {
        const matches = await this.repository.findByNameIndex(filter);
        if (matches) {
          return matches;
        }

        canUseNameIndex = false;
      }

      radiusM = Math.min(estimatedRadiusM, radiusM * MAX_GROWTH_FACTOR);
    }

    return this.repository.findByLocationIndex(filter);
  }
}

/** Assumes that matches grow with the area. Returns Infinity when `matchCount` is 0. */
function estimateRequiredRadiusM(radiusM: number, matchCount: number): number {
  return radiusM * Math.max(Math.sqrt(TARGET_MATCH_COUNT / matchCount), MIN_GROWTH_FACTOR);
}
