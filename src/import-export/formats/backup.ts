/** Verdue's own backup: a GeoJSON FeatureCollection with a `verdue` member. */
import { z } from 'zod';

import { groupInputSchema, placeInputSchema } from '../../domain/inputs';
import { ImportError } from '../ImportError';
import type { ImportedGroup } from '../parsedImport';
import { readFeature } from '../parsing/feature';
import { parseTimestamp, type RowSource, type SourceRow } from '../parsing/sourceRow';
import { toGroupName } from '../parsing/textLimits';

export const BACKUP_VERSION = 1;

export const visitDatesSchema = z.array(z.iso.date());

const versionSchema = z.object({ verdue: z.object({ version: z.number() }) });

const backupGroupSchema = z.object({
  id: z.string(),
  name: z.string(),
  intervalDays: groupInputSchema.shape.intervalDays.optional().catch(undefined),
  color: groupInputSchema.shape.color.optional().catch(undefined),
});

const backupFeatureSchema = z.object({
  type: z.literal('Feature'),
  id: z.string(),
  geometry: z.object({
    type: z.literal('Point'),
    coordinates: z.tuple([z.number(), z.number()], z.number()),
  }),
  properties: z.object({
    name: z.string(),
    /** The group's name, for other map apps. */
    group: z.string().optional(),
    groupId: z.string(),
    address: z.string().nullish(),
    note: z.string().nullish(),
    providerId: placeInputSchema.shape.providerId.optional().catch(null),
    hours: placeInputSchema.shape.hoursJson.optional().catch(null),
    savedAt: z.string(),
    visits: visitDatesSchema,
  }),
});

const backupSchema = z.object({
  type: z.literal('FeatureCollection'),
  verdue: z.object({ version: z.literal(BACKUP_VERSION), groups: z.array(backupGroupSchema) }),
  features: z.array(z.unknown()),
});

export type Backup = z.infer<typeof backupSchema>;
export type BackupFeature = z.infer<typeof backupFeatureSchema>;

export function isBackup(json: unknown): json is z.infer<typeof versionSchema> {
  return versionSchema.safeParse(json).success;
}

function readGroup({ id, name, ...settings }: z.infer<typeof backupGroupSchema>): ImportedGroup {
  return { ...settings, key: `id:${id}`, name: toGroupName(name), sourceId: id };
}

function readPlace(value: unknown, groupsById: ReadonlyMap<string, ImportedGroup>): SourceRow {
  const { data: feature } = backupFeatureSchema.safeParse(value);

  if (!feature) {
    return readFeature(value, () => ({ skipReason: 'unreadableRow' }));
  }

  const [lng, lat] = feature.geometry.coordinates;
  const { group, groupId, hours, savedAt, visits, ...texts } = feature.properties;

  return {
    ...texts,
    position: { lat, lng },
    group: groupsById.get(groupId) ?? group,
    hoursJson: hours,
    sourceId: feature.id,
    savedAt: parseTimestamp(savedAt),
    visitDates: visits,
  };
}

export function readBackup(json: z.infer<typeof versionSchema>): RowSource {
  if (json.verdue.version > BACKUP_VERSION) {
    throw new ImportError(
      { code: 'newerVersion' },
      `verdue.version must be at most ${BACKUP_VERSION}, received ${json.verdue.version}`,
    );
  }

  const { data: backup, error: cause } = backupSchema.safeParse(json);

  if (!backup) {
    throw new ImportError({ code: 'damaged' }, 'json does not match backupSchema', { cause });
  }

  const groupsById = new Map(backup.verdue.groups.map((group) => [group.id, readGroup(group)]));

  return {
    groups: [...groupsById.values()],
    rowReaders: backup.features.map((feature) => () => readPlace(feature, groupsById)),
  };
}
