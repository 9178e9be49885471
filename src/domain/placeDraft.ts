/** The rules of a place that is being added or edited. */
import { getDistanceMeters, type Coordinates } from './geo';
import type { PlaceInput } from './inputs';
import type { Place } from './records';
import { foldText } from './text';

/** A pin that moves no further than this still marks the same building. */
const SAME_BUILDING_RADIUS_METERS = 10;

export type PlaceDetails = Pick<PlaceInput, 'address' | 'providerId' | 'hoursJson'>;

/** What the place data holds for one position. */
export interface PlaceListing extends PlaceDetails {
  name: string | null;
}

export interface PlaceDraft extends Coordinates {
  name: string;
  note: string;
  /** Null selects the default group. */
  groupId: string | null;
  /** True when the name is the user's own, which no lookup may replace. */
  isNameTyped: boolean;
  /** The saved place or the search result that the draft started from. */
  origin: (PlaceListing & Coordinates) | null;
}

export function createDraft({ lat, lng }: Coordinates, fields?: Partial<PlaceDraft>): PlaceDraft {
  return {
    lat,
    lng,
    name: '',
    note: '',
    groupId: null,
    isNameTyped: false,
    origin: null,
    ...fields,
  };
}

export function createEditDraft(place: Place): PlaceDraft {
  const { name, groupId, note } = place;

  return createDraft(place, { name, groupId, note: note ?? '', isNameTyped: true, origin: place });
}

/** Returns the origin while the pin is still on it. Otherwise the position needs a lookup. */
export function getOriginListing(draft: PlaceDraft): PlaceListing | null {
  const { origin } = draft;

  return origin && getDistanceMeters(origin, draft) <= SAME_BUILDING_RADIUS_METERS ? origin : null;
}

function containsEveryWord(text: string, part: string): boolean {
  const words = foldText(text.trim()).split(/\s+/);

  return foldText(part.trim())
    .split(/\s+/)
    .every((word) => words.includes(word));
}

function describesDraft(listing: PlaceListing, { name, origin }: PlaceDraft): boolean {
  if (listing === origin || (origin?.providerId && origin.providerId === listing.providerId)) {
    return true;
  }

  return (
    listing.name !== null &&
    (containsEveryWord(name, listing.name) || containsEveryWord(listing.name, name))
  );
}

/** A lookup finds the nearest place, which may be a neighbor: its hours apply only under its name. */
export function getDraftDetails(draft: PlaceDraft, listing: PlaceListing | null): PlaceDetails {
  const ownListing = listing && describesDraft(listing, draft) ? listing : null;

  return {
    address: listing?.address ?? null,
    providerId: ownListing?.providerId ?? null,
    hoursJson: ownListing?.hoursJson ?? null,
  };
}

export function hasMoved(position: Coordinates, from: Coordinates): boolean {
  return position.lat !== from.lat || position.lng !== from.lng;
}

export function hasUnsavedChanges(draft: PlaceDraft, editedPlace: Place | undefined): boolean {
  if (!editedPlace) {
    return draft.isNameTyped || draft.note !== '';
  }

  return (
    draft.name !== editedPlace.name ||
    draft.note !== (editedPlace.note ?? '') ||
    draft.groupId !== editedPlace.groupId ||
    hasMoved(draft, editedPlace)
  );
}
