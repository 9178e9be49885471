import type { PlaceInput } from '../domain/inputs';

export interface MapParams {
  /** Opens Search with this name filled in. */
  searchText?: string;
}

export interface PlaceFormParams {
  /** The place to edit. Without it, the form adds a place. */
  placeId?: string;
  draft?: Partial<PlaceInput>;
  /** Set by the group form when it returns, to select the group that it created. */
  createdGroupId?: string;
}
