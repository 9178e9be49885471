/** KML from Google My Maps, Google Earth and Organic Maps. */
import { kmlWithFolders, type Folder } from '@tmcw/togeojson';
import type { Document, Element } from '@xmldom/xmldom';
import { z } from 'zod';

import { ImportError } from '../ImportError';
import { readFeature } from '../parsing/feature';
import { toText } from '../parsing/fieldLabels';
import { convertHtmlToText } from '../parsing/htmlText';
import type { RowSource, SourceRow } from '../parsing/sourceRow';

/** Longitude, latitude and altitude. */
const MAX_COORDINATE_COUNT = 3;

/** togeojson wraps a description that the file holds as CDATA. */
const descriptionSchema = z
  .union([z.string(), z.object({ value: z.string() }).transform(({ value }) => value)])
  .default('')
  .catch('');

function readPlacemark(feature: unknown, folderName: string): SourceRow {
  return readFeature(feature, (properties, row) => ({
    note: convertHtmlToText(descriptionSchema.parse(properties.description ?? row.note)),
    group: folderName || row.group,
    // Only overlays and network links have this property.
    skipReason: '@geometry-type' in properties ? 'notAPoint' : undefined,
  }));
}

function listRowReaders(children: Folder['children'], folderName: string): RowSource['rowReaders'] {
  return children.flatMap((child) =>
    child.type === 'folder'
      ? listRowReaders(child.children, toText(child.meta.name) || folderName)
      : [() => readPlacemark(child, folderName)],
  );
}

function readDocumentName(document: Document): string {
  const children = document.getElementsByTagName('Document').item(0)?.childNodes ?? [];

  return toText(Array.from(children).find(({ nodeName }) => nodeName === 'name')?.textContent);
}

/** togeojson would read `9,19,45,46`, which has decimal commas, as the position 9,19. */
function clearAmbiguousCoordinates(point: Element): void {
  const element = point.getElementsByTagName('coordinates').item(0);
  const coordinates = toText(element?.textContent).split(',').filter(Boolean);

  if (element && coordinates.length > MAX_COORDINATE_COUNT) {
    element.textContent = '';
  }
}

function hasElement(document: Document, tagName: string): boolean {
  return document.getElementsByTagName(tagName).length > 0;
}

export function readKml(document: Document): RowSource {
  if (hasElement(document, 'NetworkLink') && !hasElement(document, 'Placemark')) {
    throw new ImportError({ code: 'networkLink' }, 'document has a NetworkLink and no Placemark');
  }

  Array.from(document.getElementsByTagName('Point')).forEach(clearAmbiguousCoordinates);

  return {
    rowReaders: listRowReaders(kmlWithFolders(document).children, readDocumentName(document)),
  };
}
