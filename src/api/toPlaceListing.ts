import type { PlaceListing } from '../domain/placeDraft';
import type { ReverseLookupResult } from './generated';

/** Also accepts a search result. */
export function toPlaceListing({
  name,
  address,
  providerId,
  hours,
}: ReverseLookupResult): PlaceListing {
  return { name, address, providerId, hoursJson: hours && JSON.stringify(hours) };
}
