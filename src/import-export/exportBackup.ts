import { PlaceIndex, type PlaceIdentity } from '../domain/placeMatching';
import type { Group } from '../domain/records';
import type { SharedFile } from '../services/FileService';
import { selectVisibleGroups } from '../store/selectors';
import { BACKUP_VERSION, type Backup, type BackupFeature } from './formats/backup';
import { forEachInBatches, ignoreProgress, type ProgressListener } from './progress';
import {
  listSavedPlaces,
  listVisitDates,
  type SavedPlace,
  type SavedRecords,
} from './savedRecords';
import { MAX_FILE_BYTES } from './sizeLimits';

/**
 * Places that match each other. They stay in one file, because a later file's place would be
 * taken for the earlier one and not be restored.
 */
type Cluster = BackupFeature[];

/** JSON.stringify omits the undefined properties. */
function createFeature({ entry, group }: SavedPlace): BackupFeature {
  const { place } = entry;

  return {
    type: 'Feature',
    id: place.id,
    geometry: { type: 'Point', coordinates: [place.lng, place.lat] },
    properties: {
      name: place.name,
      group: group.name,
      groupId: group.id,
      address: place.address ?? undefined,
      note: place.note ?? undefined,
      providerId: place.providerId ?? undefined,
      hours: place.hoursJson ?? undefined,
      savedAt: new Date(place.createdAt).toISOString(),
      visits: listVisitDates(entry),
    },
  };
}

/** Halves `clusters` until each text is small enough to import. */
function serializeParts(groups: readonly Group[], clusters: readonly Cluster[]): string[] {
  const backup: Backup = {
    type: 'FeatureCollection',
    verdue: {
      version: BACKUP_VERSION,
      groups: groups.map(({ id, name, intervalDays, color }) => ({
        id,
        name,
        intervalDays,
        color,
      })),
    },
    features: clusters.flat(),
  };
  const text = JSON.stringify(backup);
  const byteCount = new TextEncoder().encode(text).length;

  if (byteCount <= MAX_FILE_BYTES) {
    return [text];
  }

  if (clusters.length <= 1) {
    throw new RangeError(
      `byteCount of one cluster must be at most ${MAX_FILE_BYTES}, received ${byteCount}`,
    );
  }

  const middle = Math.ceil(clusters.length / 2);

  return [clusters.slice(0, middle), clusters.slice(middle)].flatMap((half) =>
    serializeParts(groups, half),
  );
}

/** Returns one GeoJSON file, or several when one would exceed the import limit. */
export async function exportBackup(
  records: SavedRecords,
  today: string,
  onProgress: ProgressListener = ignoreProgress,
): Promise<SharedFile[]> {
  const clusters = new Set<Cluster>();
  const placeIndex = new PlaceIndex<PlaceIdentity & { cluster: Cluster }>();

  await forEachInBatches(listSavedPlaces(records), onProgress, (saved) => {
    const cluster = placeIndex.findMatch(saved.entry.place)?.cluster ?? [];
    cluster.push(createFeature(saved));
    clusters.add(cluster);
    placeIndex.addPlace({ ...saved.entry.place, cluster });
  });

  const texts = serializeParts(selectVisibleGroups(records), [...clusters]);

  return texts.map((text, index) => {
    const suffix = texts.length > 1 ? `-${index + 1}-of-${texts.length}` : '';

    return {
      name: `verdue-backup-${today}${suffix}.geojson`,
      mimeType: 'application/geo+json',
      text,
    };
  });
}
