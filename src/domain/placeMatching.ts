/** Recognizes a place that is already saved, for Add place, Search, file import and merging. */
import { getDistanceMeters, type Coordinates } from './geo';
import { foldText } from './text';

const SAME_PLACE_RADIUS_METERS = 25;

/** Up to 88° of latitude a cell is over 25 m wide, so a match lies in the same cell or an adjacent one. */
const CELLS_PER_DEGREE = 100;
const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE;
const NEIGHBOR_OFFSETS = [0, -1, 1].flatMap((row) =>
  [0, -1, 1].map((column) => row * CELLS_PER_ROW + column),
);

export interface PlaceIdentity extends Coordinates {
  name: string;
  providerId?: string | null;
}

function getCellNumber({ lat, lng }: Coordinates): number {
  return Math.floor(lat * CELLS_PER_DEGREE) * CELLS_PER_ROW + Math.floor(lng * CELLS_PER_DEGREE);
}

/** Two places match when they have the same `providerId`, or the same name within 25 m. */
export class PlaceIndex<PlaceType extends PlaceIdentity> {
  private readonly placesByProviderId = new Map<string, PlaceType>();
  private readonly cellsByName = new Map<string, Map<number, PlaceType[]>>();

  constructor(places: Iterable<PlaceType> = []) {
    for (const place of places) {
      this.addPlace(place);
    }
  }

  addPlace(place: PlaceType): void {
    const name = foldText(place.name.trim());
    const cellNumber = getCellNumber(place);
    const cells = this.cellsByName.get(name) ?? new Map<number, PlaceType[]>();
    const cellPlaces = cells.get(cellNumber) ?? [];

    cellPlaces.push(place);
    cells.set(cellNumber, cellPlaces);
    this.cellsByName.set(name, cells);

    if (place.providerId) {
      this.placesByProviderId.set(place.providerId, place);
    }
  }

  findMatch(candidate: PlaceIdentity): PlaceType | undefined {
    if (candidate.providerId && this.placesByProviderId.has(candidate.providerId)) {
      return this.placesByProviderId.get(candidate.providerId);
    }

    const cells = this.cellsByName.get(foldText(candidate.name.trim()));

    if (!cells) {
      return undefined;
    }

    const cellNumber = getCellNumber(candidate);

    return NEIGHBOR_OFFSETS.flatMap((offset) => cells.get(cellNumber + offset) ?? []).find(
      (place) => getDistanceMeters(place, candidate) <= SAME_PLACE_RADIUS_METERS,
    );
  }
}
