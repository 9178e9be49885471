import { Injectable } from '@nestjs/common';

import type { Coordinates } from './geometry.js';
import { osmAddressTable } from './osm-address.table.js';
import { osmPlaceTable } from './osm-place.table.js';
import { PlacesDatabase } from './places-database.js';
import type { ReverseLookupResult } from './places.schemas.js';
import { getDistanceM, isInCircle } from './spatial-sql.js';

export const PLACE_RADIUS_M = 50;
export const ADDRESS_RADIUS_M = 250;

const NO_PLACE = { name: null, providerId: null, hours: null };

@Injectable()
export class ReverseLookupService {
  constructor(private readonly places: PlacesDatabase) {}

  async lookUpPlace(center: Coordinates): Promise<ReverseLookupResult> {
    const place = await this.findNearestPlace(center);
    if (!place) {
      return { ...NO_PLACE, address: await this.findNearestAddress(center, ADDRESS_RADIUS_M) };
    }

    // In many countries the address is mapped on the building, not on the place inside it.
    const address = place.address ?? (await this.findNearestAddress(center, PLACE_RADIUS_M));

    return { ...place, address };
  }

  private async findNearestPlace(center: Coordinates): Promise<ReverseLookupResult | undefined> {
    const { name, address, providerId, hours, location } = osmPlaceTable;

    const rows = await this.places.database
      .select({ name, address, providerId, hours })
      .from(osmPlaceTable)
      .where(isInCircle(location, center, PLACE_RADIUS_M))
      .orderBy(getDistanceM(location, center), providerId)
      .limit(1);

    return rows.at(0);
  }

  private async findNearestAddress(center: Coordinates, radiusM: number): Promise<string | null> {
    const { address, providerId, location } = osmAddressTable;

    const rows = await this.places.database
      .select({ address })
      .from(osmAddressTable)
      .where(isInCircle(location, center, radiusM))
      .orderBy(getDistanceM(location, center), providerId)
      .limit(1);

    return rows.at(0)?.address ?? null;
  }
}
