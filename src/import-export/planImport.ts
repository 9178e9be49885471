import type { Group } from '../domain/records';
import { selectVisibleGroups } from '../store/selectors';
import { matchPlaces } from './matchPlaces';
import type { ImportedPlace, ParsedImport, SkippedRow } from './parsedImport';
import { planDestinations, type Destination } from './planDestinations';
import { forEachInBatches, ignoreProgress, splitProgress, type ProgressListener } from './progress';
import {
  listSavedPlaces,
  listVisitDates,
  type SavedPlace,
  type SavedRecords,
} from './savedRecords';

/** A place of the file that is already saved. Only its missing visits can be added. */
export interface SavedMatch extends SavedPlace {
  missingVisitDates: string[];
  /** False for a place in a shared group that the user did not pick. */
  acceptsVisits: boolean;
}

export interface ImportCounts {
  groupCount: number;
  placeCount: number;
  visitCount: number;
}

export interface ImportPlan {
  targetGroupId: string | null;
  destinations: Destination[];
  savedMatches: SavedMatch[];
  skippedRows: SkippedRow[];
  /** What the import adds. */
  counts: ImportCounts;
}

interface PlanOptions {
  today: string;
  /** The one group that receives every new place. Null keeps the file's groups. */
  targetGroupId?: string | null;
  onProgress?: ProgressListener;
}

/** Nothing goes into a shared group unless the user picks it. */
export function canImportInto(group: Group, targetGroupId: string | null): boolean {
  return !group.shared || group.id === targetGroupId;
}

/** A backup is exempt: a visit recorded in a time zone further east can be dated tomorrow. */
function hasFutureVisit(place: ImportedPlace, today: string): boolean {
  return place.sourceId === null && place.visitDates.some((date) => date > today);
}

function countAdditions(destinations: Destination[], savedMatches: SavedMatch[]): ImportCounts {
  const places = destinations.flatMap((destination) => destination.places);
  const dateLists = [
    ...places.map((place) => place.visitDates),
    ...savedMatches.filter((match) => match.acceptsVisits).map((match) => match.missingVisitDates),
  ];

  return {
    groupCount: destinations.filter(({ groupId }) => groupId === null).length,
    placeCount: places.length,
    visitCount: dateLists.reduce((total, dates) => total + dates.length, 0),
  };
}

/** Works out what importing `parsed` would add to `records`, and changes nothing. */
export async function planImport(
  records: SavedRecords,
  parsed: ParsedImport,
  { today, targetGroupId = null, onProgress = ignoreProgress }: PlanOptions,
): Promise<ImportPlan> {
  const [onMatchProgress, onCompareProgress] = splitProgress(onProgress);
  const matches = await matchPlaces(parsed.places, listSavedPlaces(records), onMatchProgress);
  const newPlaces: ImportedPlace[] = [];
  const savedMatches: SavedMatch[] = [];
  const skippedRows = [...parsed.skippedRows];

  await forEachInBatches(parsed.places, onCompareProgress, (place) => {
    const saved = matches.get(place);

    if (hasFutureVisit(place, today)) {
      skippedRows.push({ origin: place.origin, name: place.name, reason: 'futureDate' });
    } else if (saved) {
      const savedDates = new Set(listVisitDates(saved.entry));
      savedMatches.push({
        ...saved,
        missingVisitDates: place.visitDates.filter((date) => !savedDates.has(date)),
        acceptsVisits: canImportInto(saved.group, targetGroupId),
      });
    } else {
      newPlaces.push(place);
    }
  });

  const targetGroup = selectVisibleGroups(records).find(({ id }) => id === targetGroupId);
  const destinations = targetGroup
    ? [{ groupId: targetGroup.id, group: targetGroup, places: newPlaces }]
    : planDestinations(records, parsed.groups, newPlaces);

  return {
    targetGroupId: targetGroup?.id ?? null,
    destinations,
    savedMatches,
    skippedRows,
    counts: countAdditions(destinations, savedMatches),
  };
}
