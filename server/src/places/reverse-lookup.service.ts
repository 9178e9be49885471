import { Injectable } from '@nestjs/common';
import { type Column, type SQL, sql } from 'drizzle-orm';

import { type Coordinates, getCircleBounds, splitAtAntimeridian } from './geometry.js';
import { osmAddressTable } from './osm-address.table.js';
import { osmPlaceTable } from './osm-place.table.js';
import { PlacesDatabase } from './places-database.js';
import type { ReverseLookupResult } from './places.schemas.js';
import { getDistanceM } from './spatial-sql.js';

export const PLACE_RADIUS_M = 50;
export const ADDRESS_RADIUS_M = 250;

const CENTER = { lat: sql.placeholder('lat'), lng: sql.placeholder('lng') };

type CircleParameters = { lat: number; lng: number; radiusM: number; boxes: string };

interface NearestRowQuery<Row> {
  execute(parameters: CircleParameters): Promise<Row[]>;
}

@Injectable()
export class ReverseLookupService {
  private readonly placeQuery: NearestRowQuery<ReverseLookupResult>;
  private readonly addressQuery: NearestRowQuery<{ address: string }>;

  // Prepared once, because planning these queries takes longer than running them.
  constructor({ database }: PlacesDatabase) {
    const { name, address, providerId, hours } = osmPlaceTable;

    this.placeQuery = database
      .select({ name, address, providerId, hours })
      .from(osmPlaceTable)
      .where(isNearCenter(osmPlaceTable.location))
      .orderBy(getDistanceM(osmPlaceTable.location, CENTER), providerId)
      .limit(1)
      .prepare('find_nearest_place');

    this.addressQuery = database
      .select({ address: osmAddressTable.address })
      .from(osmAddressTable)
      .where(isNearCenter(osmAddressTable.location))
      .orderBy(getDistanceM(osmAddressTable.location, CENTER), osmAddressTable.providerId)
      .limit(1)
      .prepare('find_nearest_address');
  }

  async lookUpPlace(center: Coordinates): Promise<ReverseLookupResult> {
    const [place] = await this.placeQuery.execute(getCircleParameters(center, PLACE_RADIUS_M));
    if (!place) {
      const address = await this.findNearestAddress(center, ADDRESS_RADIUS_M);

      return { name: null, address, providerId: null, hours: null };
    }

    // In many countries the address is mapped on the building, not on the place inside it.
    const address = place.address ?? (await this.findNearestAddress(center, PLACE_RADIUS_M));

    return { ...place, address };
  }

  private async findNearestAddress(center: Coordinates, radiusM: number): Promise<string | null> {
    const rows = await this.addressQuery.execute(getCircleParameters(center, radiusM));

    return rows.at(0)?.address ?? null;
  }
}

function isNearCenter(location: Column): SQL {
  return sql`${location} <@ ANY(${sql.placeholder('boxes')}::box[])
    AND ${getDistanceM(location, CENTER)} <= ${sql.placeholder('radiusM')}`;
}

function getCircleParameters(center: Coordinates, radiusM: number): CircleParameters {
  const boxes = splitAtAntimeridian(getCircleBounds(center, radiusM)).map(
    ({ west, south, east, north }) => `(${west},${south}),(${east},${north})`,
  );

  // Unlike other array types, box[] separates its elements with semicolons.
  return { ...center, radiusM, boxes: `{${boxes.join(';')}}` };
}
