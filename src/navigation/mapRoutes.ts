import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';

import type { PlaceDraft } from '../domain/placeDraft';

/** Everything that the place form needs to reopen as it was left. */
export interface PlaceFormState {
  /** The place to edit. Without it, the form adds a place. */
  placeId?: string;
  draft: PlaceDraft;
}

export interface PlaceFormParams extends Partial<PlaceFormState> {
  /** Set by the group form when it returns, to select the group that it created. */
  createdGroupId?: string;
}

export interface MapParams {
  /** Opens Search with this name filled in. */
  searchText?: string;
  /** Opens "Adjust pin" for this form. */
  pinAdjustment?: PlaceFormState;
  /** Set by the place form when it returns, so that the map shows the new pin. */
  addedPlaceId?: string;
  /** Clears the filters and fits the camera to these places. */
  fitPlaceIds?: string[];
}

/** Search and "Adjust pin" take the whole window. */
export function getMapTabOptions({
  route: { params },
}: {
  route: { params?: MapParams };
}): BottomTabNavigationOptions {
  const isFullWindow = params?.searchText !== undefined || params?.pinAdjustment !== undefined;

  return isFullWindow ? { tabBarStyle: { display: 'none' } } : {};
}
