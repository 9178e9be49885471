import { MAX_NOTE_LENGTH } from '../../domain/inputs';
import { PlaceIndex } from '../../domain/placeMatching';
import { foldText } from '../../domain/text';
import type { ImportedGroup, ImportedPlace, ParsedImport } from '../parsedImport';
import { forEachInBatches, type ProgressListener } from '../progress';
import { joinParagraphs } from './sourceRow';
import { shortenText } from './textLimits';

function getNamesKey({ places, skippedRows }: ParsedImport): string {
  return [...places, ...skippedRows]
    .map(({ name }) => foldText(name))
    .sort()
    .join('\n');
}

/** Mapstr's ZIP lists the same places twice: as GeoJSON, and as a CSV without coordinates. */
function excludeCopiesWithoutPositions(files: ParsedImport[]): ParsedImport[] {
  const filesWithPlaces = files.filter(({ places }) => places.length > 0);

  if (filesWithPlaces.length === files.length) {
    return files;
  }

  const namesKeys = new Set(filesWithPlaces.map(getNamesKey));

  return files.filter((file) => file.places.length > 0 || !namesKeys.has(getNamesKey(file)));
}

function mergeDuplicate(place: ImportedPlace, duplicate: ImportedPlace): void {
  place.address ??= duplicate.address;
  place.visitDates = [...new Set([...place.visitDates, ...duplicate.visitDates])].sort();

  if (duplicate.note && !place.note?.includes(duplicate.note)) {
    const fullNote = joinParagraphs([place.note, duplicate.note]);
    place.note = shortenText(fullNote, MAX_NOTE_LENGTH);
    place.shortenedText = place.note === fullNote ? place.shortenedText : 'details';
  }
}

/** The first spelling of a group's name is kept. */
function listDistinctGroups(groups: ImportedGroup[]): ImportedGroup[] {
  const groupsByKey = new Map<string, ImportedGroup>();

  for (const group of groups) {
    groupsByKey.set(group.key, groupsByKey.get(group.key) ?? group);
  }

  return [...groupsByKey.values()];
}

/** Joins the files of one import. A place that is listed again adds its visits and note to the first. */
export async function combineFiles(
  allFiles: ParsedImport[],
  onProgress: ProgressListener,
): Promise<ParsedImport> {
  const files = excludeCopiesWithoutPositions(allFiles);
  const listedPlaces = files.flatMap((file) => file.places);
  const skippedRows = files.flatMap((file) => file.skippedRows);
  const places: ImportedPlace[] = [];
  const placeIndex = new PlaceIndex<ImportedPlace>();
  const placesBySourceId = new Map<string, ImportedPlace>();

  await forEachInBatches(listedPlaces, onProgress, (place) => {
    // In a backup, two places of one name at one position are distinct.
    const original = place.sourceId
      ? placesBySourceId.get(place.sourceId)
      : placeIndex.findMatch(place);

    if (original) {
      mergeDuplicate(original, place);
      skippedRows.push({ origin: place.origin, name: place.name, reason: 'duplicate' });

      return;
    }

    places.push(place);

    if (place.sourceId) {
      placesBySourceId.set(place.sourceId, place);
    } else {
      placeIndex.addPlace(place);
    }
  });

  const groups = [...files.flatMap((file) => file.groups), ...places.map(({ group }) => group)];
  const ignoredColumns = [...new Set(files.flatMap((file) => file.ignoredColumns))];

  return { groups: listDistinctGroups(groups), places, skippedRows, ignoredColumns };
}
