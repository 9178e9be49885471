import { DEFAULT_INTERVAL_DAYS, GROUP_COLORS, type GroupInput } from '../domain/inputs';
import type { Group } from '../domain/records';
import { foldText } from '../domain/text';
import { selectVisibleGroups } from '../store/selectors';
import type { ImportedGroup, ImportedPlace } from './parsedImport';
import { RecordMatcher } from './RecordMatcher';
import { findUnusedDefaultGroup, type SavedRecords } from './savedRecords';

/** A group, and the new places that go into it. */
export interface Destination {
  /** Null for a group that the import creates. */
  groupId: string | null;
  group: GroupInput;
  places: ImportedPlace[];
}

function getSettingsKey({ name, intervalDays, color }: Partial<GroupInput>): string {
  return JSON.stringify([name, intervalDays, color]);
}

function getNameKey({ name }: { name: string }): string {
  return foldText(name);
}

function matchGroups(
  importedGroups: readonly ImportedGroup[],
  savedGroups: readonly Group[],
): ReadonlyMap<ImportedGroup, Group> {
  const matcher = new RecordMatcher(importedGroups, savedGroups);

  matcher.matchByKey(
    ({ sourceId }) => sourceId,
    ({ id }) => id,
  );
  matcher.matchByKey(getSettingsKey, getSettingsKey);
  matcher.matchByKey(getNameKey, getNameKey);

  return matcher.matches;
}

/** Cycles through the palette, starting with the colors that no saved group has. */
function chooseColor(savedGroups: readonly Group[], newGroupIndex: number): string {
  const isUsed = (color: string): boolean => savedGroups.some((group) => group.color === color);
  const palette = Object.values(GROUP_COLORS);
  const colors = [...palette.filter((color) => !isUsed(color)), ...palette.filter(isUsed)];

  return colors[newGroupIndex % colors.length] ?? GROUP_COLORS.blue;
}

/** Maps the file's groups to saved private groups or to new ones, and never to a shared group. */
export function planDestinations(
  records: SavedRecords,
  importedGroups: readonly ImportedGroup[],
  newPlaces: readonly ImportedPlace[],
): Destination[] {
  const unusedDefaultGroup = findUnusedDefaultGroup(records);
  const savedGroups = selectVisibleGroups(records).filter((group) => group !== unusedDefaultGroup);
  const privateMatches = matchGroups(
    importedGroups,
    savedGroups.filter(({ shared }) => !shared),
  );
  const allMatches = matchGroups(importedGroups, savedGroups);

  const placesByGroupKey = new Map<string, ImportedPlace[]>(
    importedGroups.map(({ key }) => [key, []]),
  );
  newPlaces.forEach((place) => placesByGroupKey.get(place.group.key)?.push(place));

  const destinations: Destination[] = [];
  let newGroupCount = 0;

  for (const importedGroup of importedGroups) {
    const places = placesByGroupKey.get(importedGroup.key) ?? [];
    const savedGroup = privateMatches.get(importedGroup);
    const isMissingBackupGroup = importedGroup.sourceId !== null && !allMatches.has(importedGroup);

    if (savedGroup && places.length > 0) {
      destinations.push({ groupId: savedGroup.id, group: savedGroup, places });
    } else if (places.length > 0 || isMissingBackupGroup) {
      const group = {
        name: importedGroup.name,
        intervalDays: importedGroup.intervalDays ?? DEFAULT_INTERVAL_DAYS,
        color: importedGroup.color ?? chooseColor(savedGroups, newGroupCount),
      };
      destinations.push({ groupId: null, group, places });
      newGroupCount++;
    }
  }

  return destinations;
}
