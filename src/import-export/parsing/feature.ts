/** Reads a GeoJSON feature. KML and GPX are converted to features first. */
import { z } from 'zod';

import { foldText } from '../../domain/text';
import { readObjectFields, toText } from './fieldLabels';
import { choosePosition, parsePosition } from './position';
import { mapFieldsToRow, type SourceRow } from './sourceRow';

const simpleGeometrySchema = z.object({
  type: z.string().trim().overwrite(foldText),
  coordinates: z.array(z.unknown()).catch([]),
});

const featureSchema = z.object({
  geometry: simpleGeometrySchema
    .extend({ geometries: z.array(simpleGeometrySchema).optional() })
    .nullish(),
  properties: z.record(z.string(), z.unknown()).catch({}),
});

type Geometry = NonNullable<z.infer<typeof featureSchema>['geometry']>;
export type FeatureProperties = Record<string, unknown>;

/** Returns the fields of a row that a format stores in its own way. */
type FormatMapping = (properties: FeatureProperties, row: SourceRow) => SourceRow;

/** Returns undefined unless `geometry` has exactly one point. An outline may accompany it. */
function findPointCoordinates(geometry: Geometry): unknown[] | undefined {
  const points = (geometry.geometries ?? [geometry]).flatMap(({ type, coordinates }) => {
    if (type === 'multipoint') {
      return coordinates.filter((point) => Array.isArray(point));
    }

    return type === 'point' ? [coordinates] : [];
  });

  return points.length === 1 ? points[0] : undefined;
}

export function readFeature(value: unknown, mapFormatFields: FormatMapping): SourceRow {
  const { data: feature } = featureSchema.safeParse(value);

  if (!feature) {
    return { skipReason: 'unreadableRow' };
  }

  const commonRow = mapFieldsToRow(readObjectFields(feature.properties));
  const row = { ...commonRow, ...mapFormatFields(feature.properties, commonRow) };
  const coordinates = feature.geometry ? findPointCoordinates(feature.geometry) : [];

  if (!coordinates) {
    return { ...row, skipReason: 'notAPoint' };
  }

  const [longitude, latitude] = coordinates;
  const pointPosition = parsePosition(toText(latitude), toText(longitude));

  return { ...row, position: choosePosition([pointPosition, row.position ?? null]) };
}
