/** GeoJSON from any app, Mapstr and Google Takeout included. */
import { z } from 'zod';

import { ImportError } from '../ImportError';
import { readFeature, type FeatureProperties } from '../parsing/feature';
import { readObjectFields, toText } from '../parsing/fieldLabels';
import type { RowSource, SourceRow } from '../parsing/sourceRow';
import { visitDatesSchema } from './backup';
import { isTakeoutFeature, mapTakeoutFields } from './takeout';

const featuresSchema = z.union([
  z.object({ features: z.array(z.unknown()) }).transform(({ features }) => features),
  z.looseObject({ type: z.literal('Feature') }).transform((feature) => [feature]),
]);

const optionalVisitDatesSchema = visitDatesSchema.default([]).catch([]);

/** Mapstr writes each tag as `{ name, color }`. */
function readFirstTag(tags: unknown): string {
  const firstTag: unknown = Array.isArray(tags) ? tags[0] : undefined;

  return readObjectFields(firstTag).name ?? toText(firstTag);
}

function mapGeoJsonFields(properties: FeatureProperties, row: SourceRow): SourceRow {
  if (isTakeoutFeature(properties)) {
    return mapTakeoutFields(properties);
  }

  return {
    group: row.group || readFirstTag(properties.tags),
    // A backup that another app saved again keeps this property, but not its `verdue` member.
    visitDates: optionalVisitDatesSchema.parse(properties.visits),
  };
}

export function readGeoJson(json: unknown): RowSource {
  const { data: features } = featuresSchema.safeParse(json);

  if (!features) {
    throw new ImportError(
      { code: 'unsupportedFormat' },
      'json must be a GeoJSON Feature or FeatureCollection',
    );
  }

  return { rowReaders: features.map((feature) => () => readFeature(feature, mapGeoJsonFields)) };
}
