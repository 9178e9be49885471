import { collapseWhitespace, foldText } from '../fold-text.js';
import type { OsmAddressRow } from '../osm-address.table.js';
import type { OsmPlaceRow } from '../osm-place.table.js';
import { MAX_NAME_LENGTH } from '../places.schemas.js';
import { getCategories } from './categories.js';
import { parseOpeningHours } from './opening-hours.js';
import type { OsmFeature, OsmTags } from './osm-feature.js';

const MAX_ADDRESS_LENGTH = 200;
// The location index stores this text, and needs several entries to fit in an 8 kB page.
const MAX_SEARCH_NAME_LENGTH = 500;
const SEARCHABLE_NAME_KEYS = ['name', 'name:en', 'int_name', 'alt_name'];
const CAMEL_CASE_BOUNDARY = /(?<=\p{Ll})(?=\p{Lu})/gu;

export function isPlaceOrAddress(tags: OsmTags): boolean {
  return isPlace(tags) || formatAddress(tags) !== null;
}

export function buildPlaceRow({ providerId, tags, lat, lng }: OsmFeature): OsmPlaceRow | null {
  if (!isPlace(tags)) {
    return null;
  }

  return {
    providerId,
    name: truncateText(getTagValue(tags, 'name'), MAX_NAME_LENGTH),
    searchName: buildSearchName(tags),
    categories: getCategories(tags),
    location: { x: lng, y: lat },
    address: formatAddress(tags),
    hours: tags.opening_hours ? parseOpeningHours(tags.opening_hours) : null,
  };
}

export function buildAddressRow({ providerId, tags, lat, lng }: OsmFeature): OsmAddressRow | null {
  const address = formatAddress(tags);

  return address === null ? null : { providerId, address, location: { x: lng, y: lat } };
}

function isPlace(tags: OsmTags): boolean {
  return getTagValue(tags, 'name') !== '' && getCategories(tags).length > 0;
}

/** One name a line. A folded query has no line break, so it never matches across two names. */
function buildSearchName(tags: OsmTags): string {
  const names = SEARCHABLE_NAME_KEYS.flatMap((key) => tags[key] ?? [])
    .flatMap((name) => [name, name.replace(CAMEL_CASE_BOUNDARY, ' ')])
    .map(foldText);
  const namesWithoutApostrophes = names.map((name) => name.replaceAll("'", ''));
  const searchName = [...new Set([...names, ...namesWithoutApostrophes])].join('\n');

  return truncateText(searchName, MAX_SEARCH_NAME_LENGTH);
}

function formatAddress(tags: OsmTags): string | null {
  const street = getTagValue(tags, 'addr:street') || getTagValue(tags, 'addr:place');
  if (street === '') {
    return null;
  }

  const streetAddress = `${getTagValue(tags, 'addr:housenumber')} ${street}`.trim();

  return truncateText(streetAddress, MAX_ADDRESS_LENGTH);
}

function getTagValue(tags: OsmTags, key: string): string {
  return collapseWhitespace(tags[key] ?? '');
}

function truncateText(text: string, maxLength: number): string {
  // The cut can leave the first half of a surrogate pair.
  return text
    .slice(0, maxLength)
    .replace(/\p{Surrogate}$/u, '')
    .trimEnd();
}
