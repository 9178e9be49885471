/** Google Takeout's Saved Places. Older exports capitalize their property names. */
import { z } from 'zod';

import type { FeatureProperties } from '../parsing/feature';
import { readObjectFields } from '../parsing/fieldLabels';
import { parsePositionText } from '../parsing/position';
import { mapFieldsToRow, parseTimestamp, type SourceRow } from '../parsing/sourceRow';

const olderLocationSchema = z.object({ 'Geo Coordinates': z.unknown().optional() }).catch({});

/** Takeout puts Reviews.json, which has the same shape, beside the saved places. */
const REVIEW_PROPERTIES = ['five_star_rating_published', 'review_text_published', 'Star Rating'];

export function isTakeoutFeature(properties: FeatureProperties): boolean {
  return 'google_maps_url' in properties || 'Google Maps URL' in properties;
}

/** The URL's query is a name, an address or a pair of coordinates. */
function readNameFromUrl(url = ''): string {
  const query = new URLSearchParams(url.split('?')[1]).get('q') ?? '';

  return parsePositionText(query) ? '' : query;
}

export function mapTakeoutFields(properties: FeatureProperties): SourceRow {
  const location = properties.location ?? properties.Location;
  const fields = {
    ...readObjectFields(olderLocationSchema.parse(location)['Geo Coordinates']),
    ...readObjectFields(location),
    ...readObjectFields(properties),
  };
  const name = fields.name || readNameFromUrl(fields.url);

  return {
    // `Comment` is Google's own remark that a location is missing, not the user's note.
    ...mapFieldsToRow({ ...fields, name, comment: '' }),
    savedAt: parseTimestamp(properties.date ?? properties.Published),
    skipReason: REVIEW_PROPERTIES.some((key) => key in properties) ? 'review' : undefined,
  };
}
