import { PlaceIndex, type PlaceIdentity } from '../domain/placeMatching';
import type { ImportedPlace } from './parsedImport';
import type { ProgressListener } from './progress';
import { RecordMatcher } from './RecordMatcher';
import { listVisitDates, type SavedPlace } from './savedRecords';

type PlaceMatcher = RecordMatcher<ImportedPlace, SavedPlace>;

function createKey({ name, lat, lng }: PlaceIdentity, ...details: unknown[]): string {
  return JSON.stringify([name, lat, lng, details]);
}

function matchById(matcher: PlaceMatcher): void {
  matcher.matchByKey(
    (place) => place.sourceId,
    ({ entry }) => entry.place.id,
  );
}

function matchByContent(matcher: PlaceMatcher): void {
  matcher.matchByKey(
    (place) => createKey(place, place.savedAt, place.note, place.group.name, place.visitDates),
    ({ entry, group }) =>
      createKey(
        entry.place,
        entry.place.createdAt,
        entry.place.note,
        group.name,
        listVisitDates(entry),
      ),
  );
}

function matchBySavedDate(matcher: PlaceMatcher): void {
  matcher.matchByKey(
    (place) => createKey(place, place.savedAt),
    ({ entry }) => createKey(entry.place, entry.place.createdAt),
  );
}

function matchByPosition(matcher: PlaceMatcher): void {
  matcher.matchByKey(
    (place) => createKey(place),
    ({ entry }) => createKey(entry.place),
  );
}

function matchByProximity(matcher: PlaceMatcher): void {
  const placeIndex = new PlaceIndex(
    Array.from(matcher.unmatchedSaved, (saved) => ({ ...saved.entry.place, saved })),
  );

  matcher.matchBySearch((place) => placeIndex.findMatch(place)?.saved);
}

/** Strictest first, so that each of two places of one name at one position finds its own match. */
const MATCHING_PASSES = [
  matchById,
  matchByContent,
  matchBySavedDate,
  matchByPosition,
  matchByProximity,
];

/** Returns the saved counterpart of each imported place that has one. */
export async function matchPlaces(
  places: readonly ImportedPlace[],
  savedPlaces: readonly SavedPlace[],
  onProgress: ProgressListener,
): Promise<ReadonlyMap<ImportedPlace, SavedPlace>> {
  const matcher = new RecordMatcher(places, savedPlaces);

  for (const [index, runPass] of MATCHING_PASSES.entries()) {
    if (matcher.unmatchedImported.size > 0 && matcher.unmatchedSaved.size > 0) {
      await onProgress(index / MATCHING_PASSES.length);
      runPass(matcher);
    }
  }

  return matcher.matches;
}
