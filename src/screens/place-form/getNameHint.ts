import type { PlaceDraft } from '../../domain/placeDraft';
import type { placeForm } from '../../i18n/locales/en/placeForm';
import type { ListingLookup } from './usePlaceListing';

/** Selects the line under "Add place" that says where the name came from, or why there is none. */
export function getNameHint(
  draft: PlaceDraft,
  { listing, isPending }: ListingLookup,
  isConnected: boolean,
): keyof typeof placeForm.nameHints {
  if (draft.name !== '') {
    return draft.isNameTyped ? 'typed' : 'filled';
  }

  if (isPending) {
    return 'pending';
  }

  if (listing?.name === null) {
    return 'notFound';
  }

  return isConnected ? 'missing' : 'offline';
}
