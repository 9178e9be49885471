// PostgreSQL assumes that any box holds 0.1% of the rows, so its own choice of index is often
// wrong. Each query here states its conditions in a form that only one index can answer.
import { Injectable } from '@nestjs/common';
import { and, arrayContains, like, sql } from 'drizzle-orm';

import { type BoundingBox, getBoxCenter } from './geometry.js';
import { osmPlaceTable } from './osm-place.table.js';
import { PlacesDatabase } from './places-database.js';
import { MAX_RESULT_COUNT, type PlaceCategory, type SearchResult } from './places.schemas.js';
import { getDistanceM, isInBox, isInCircle } from './spatial-sql.js';

export interface SearchFilter {
  /** Empty in a search by category alone. */
  foldedText: string;
  category?: PlaceCategory;
  bbox: BoundingBox;
}

/** With this many matches, scanning outward fills a page sooner than sorting them all. */
export const MAX_NAME_MATCH_COUNT = 5_000;

const { providerId, searchName, categories, location } = osmPlaceTable;

const RESULT_COLUMNS = sql`
  provider_id AS "providerId", name, location[1] AS lat, location[0] AS lng,
  categories[1] AS category, address, hours
`;

@Injectable()
export class PlaceSearchRepository {
  constructor(private readonly places: PlacesDatabase) {}

  /** Filters inside the covering location index, and reads the table only for the final page. */
  async findByLocationIndex(
    { foldedText, category, bbox }: SearchFilter,
    radiusM?: number,
  ): Promise<SearchResult[]> {
    const center = getBoxCenter(bbox);
    const isMatch = and(
      isInBox(location, bbox),
      foldedText ? sql`strpos(${searchName}, ${foldedText}) > 0` : undefined,
      category ? sql`${category} = ANY(${categories})` : undefined,
      radiusM ? isInCircle(location, center, radiusM) : undefined,
    );

    const { rows } = await this.places.database.execute<SearchResult>(sql`
      SELECT ${RESULT_COLUMNS}
      FROM (
        SELECT provider_id, ${getDistanceM(location, center)} AS distance
        FROM ${osmPlaceTable} WHERE ${isMatch}
        ORDER BY distance, provider_id LIMIT ${MAX_RESULT_COUNT}
      ) AS page
      JOIN ${osmPlaceTable} USING (provider_id)
      ORDER BY distance, provider_id
    `);

    return rows;
  }

  /** Uses the trigram index. Returns null when the name has too many matches to sort. */
  async findByNameIndex({
    foldedText,
    category,
    bbox,
  }: SearchFilter): Promise<SearchResult[] | null> {
    const isMatch = and(
      like(searchName, `%${escapeLikePattern(foldedText)}%`),
      category ? arrayContains(categories, [category]) : undefined,
      sql`${isInBox(location, bbox)} IS TRUE`,
    );

    const { rows } = await this.places.database.execute<SearchResult & { matchCount: number }>(sql`
      SELECT ${RESULT_COLUMNS}, count(*) OVER ()::int AS "matchCount"
      FROM (
        SELECT * FROM ${osmPlaceTable} WHERE ${isMatch} LIMIT ${MAX_NAME_MATCH_COUNT}
      ) AS ${osmPlaceTable}
      ORDER BY ${getDistanceM(location, getBoxCenter(bbox))}, ${providerId}
      LIMIT ${MAX_RESULT_COUNT}
    `);

    if (rows.at(0)?.matchCount === MAX_NAME_MATCH_COUNT) {
      return null;
    }

    return rows.map(({ matchCount: _matchCount, ...result }) => result);
  }
}

function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}
