import { Injectable } from '@nestjs/common';
import { and, arrayContains, like } from 'drizzle-orm';

import { type Database, InjectDatabase } from '../database/database.js';
import { foldText } from './fold-text.js';
import { getBoxCenter } from './geometry.js';
import { osmPlaceTable } from './osm-place.table.js';
import type { SearchQuery, SearchResult } from './places.schemas.js';
import { getDistanceM, isInBox } from './spatial-sql.js';

const MAX_RESULT_COUNT = 50;

@Injectable()
export class PlaceSearchService {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async searchPlaces({ q, category, bbox }: SearchQuery): Promise<SearchResult[]> {
    const rows = await this.database
      .select()
      .from(osmPlaceTable)
      .where(
        and(
          isInBox(osmPlaceTable.location, bbox),
          q
            ? like(osmPlaceTable.searchName, `%${foldText(q).replace(/[\\%_]/g, '\\$&')}%`)
            : undefined,
          category && arrayContains(osmPlaceTable.categories, [category]),
        ),
      )
      .orderBy(getDistanceM(osmPlaceTable.location, getBoxCenter(bbox)))
      .limit(MAX_RESULT_COUNT);

    return rows.map(({ providerId, name, location, address, hours }) => ({
      providerId,
      name,
      lat: location.y,
      lng: location.x,
      address,
      hours,
    }));
  }
}
