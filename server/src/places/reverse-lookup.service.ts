import { Injectable } from '@nestjs/common';
import { and, lte } from 'drizzle-orm';

import { type Database, InjectDatabase } from '../database/database.js';
import { type Coordinates, getCircleBounds } from './geometry.js';
import { osmPlaceTable } from './osm-place.table.js';
import type { ReverseLookupResult } from './places.schemas.js';
import { getDistanceM, isInBox } from './spatial-sql.js';

const PLACE_RADIUS_M = 50;

@Injectable()
export class ReverseLookupService {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async lookUpPlace(center: Coordinates): Promise<ReverseLookupResult> {
    const { name, address, providerId, hours, location } = osmPlaceTable;
    const distanceM = getDistanceM(location, center);

    const [place] = await this.database
      .select({ name, address, providerId, hours })
      .from(osmPlaceTable)
      .where(
        and(
          isInBox(location, getCircleBounds(center, PLACE_RADIUS_M)),
          lte(distanceM, PLACE_RADIUS_M),
        ),
      )
      .orderBy(distanceM)
      .limit(1);

    return place ?? { name: null, address: null, providerId: null, hours: null };
  }
}
