/** Recognizes a place that is already saved, for Add place, Search, file import and merging. */
import { getDistanceMeters, type Coordinates } from './geo';
import { foldText } from './text';

const SAME_PLACE_RADIUS_METERS = 25;

/** A band is about 111 m tall, so a match lies in the same band or an adjacent one. */
const LATITUDE_BANDS_PER_DEGREE = 1000;
const BAND_OFFSETS = [0, -1, 1];

export interface PlaceIdentity extends Coordinates {
  name: string;
  providerId?: string | null;
}

function getLatitudeBand({ lat }: Coordinates): number {
  return Math.floor(lat * LATITUDE_BANDS_PER_DEGREE);
}

/** Two places match when they have the same `providerId`, or the same name within 25 m. */
export class PlaceIndex<PlaceType extends PlaceIdentity> {
  private readonly placesByProviderId = new Map<string, PlaceType>();
  private readonly placesByBandAndName = new Map<string, PlaceType[]>();

  constructor(places: Iterable<PlaceType> = []) {
    for (const place of places) {
      this.addPlace(place);
    }
  }

  addPlace(place: PlaceType): void {
    const key = `${getLatitudeBand(place)}:${foldText(place.name.trim())}`;
    this.placesByBandAndName.set(key, [...(this.placesByBandAndName.get(key) ?? []), place]);

    if (place.providerId) {
      this.placesByProviderId.set(place.providerId, place);
    }
  }

  findMatch(candidate: PlaceIdentity): PlaceType | undefined {
    if (candidate.providerId && this.placesByProviderId.has(candidate.providerId)) {
      return this.placesByProviderId.get(candidate.providerId);
    }

    const band = getLatitudeBand(candidate);
    const name = foldText(candidate.name.trim());

    return BAND_OFFSETS.flatMap(
      (offset) => this.placesByBandAndName.get(`${band + offset}:${name}`) ?? [],
    ).find((place) => getDistanceMeters(place, candidate) <= SAME_PLACE_RADIUS_METERS);
  }
}
