/** GPX waypoints, such as OsmAnd's favorites. A waypoint's `type` is its group. */
import { gpx } from '@tmcw/togeojson';
import type { Document, Element } from '@xmldom/xmldom';

import { readFeature, type FeatureProperties } from '../parsing/feature';
import { toText } from '../parsing/fieldLabels';
import { convertHtmlToText } from '../parsing/htmlText';
import { isValidPosition, parsePosition } from '../parsing/position';
import { parseTimestamp, type RowSource, type SourceRow } from '../parsing/sourceRow';

const NO_POSITION = { lat: 0, lng: 0 };

/** togeojson omits a waypoint without coordinates, and reads `60,17` as 60. */
function normalizeWaypoint(waypoint: Element): void {
  const position = parsePosition(
    toText(waypoint.getAttribute('lat')),
    toText(waypoint.getAttribute('lon')),
  );
  const { lat, lng } = position && isValidPosition(position) ? position : NO_POSITION;

  waypoint.setAttribute('lat', String(lat));
  waypoint.setAttribute('lon', String(lng));
}

function mapGpxFields(properties: FeatureProperties, row: SourceRow): SourceRow {
  return {
    address: toText(properties.osmand_address),
    note: convertHtmlToText(row.note ?? ''),
    savedAt: parseTimestamp(properties.time),
  };
}

export function readGpx(document: Document): RowSource {
  Array.from(document.getElementsByTagName('wpt')).forEach(normalizeWaypoint);

  const { features } = gpx(document);

  return { rowReaders: features.map((feature) => () => readFeature(feature, mapGpxFields)) };
}
