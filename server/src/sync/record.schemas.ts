import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../places/places.schemas.js';
import {
  calendarDateSchema,
  clientTimestampSchema,
  createTextSchema,
  recordIdSchema,
  timestampSchema,
} from './field.schemas.js';

/** Parents come before their children. */
export const RECORD_TYPES = ['group', 'place', 'visit'] as const;

const MAX_GROUP_NAME_LENGTH = 40;
const MAX_NOTE_LENGTH = 2000;
const MAX_ADDRESS_LENGTH = 300;
const MAX_PROVIDER_ID_LENGTH = 100;
const MAX_HOURS_JSON_LENGTH = 2000;
const MAX_INTERVAL_DAYS = 365;

const pushedRecordSchema = z.object({
  id: recordIdSchema,
  updatedAt: clientTimestampSchema,
  deletedAt: clientTimestampSchema.nullable().default(null),
});

export const pushedGroupSchema = pushedRecordSchema.extend({
  name: createTextSchema(MAX_GROUP_NAME_LENGTH).min(1),
  intervalDays: z.int().min(1).max(MAX_INTERVAL_DAYS),
  color: z.string().regex(/^#[0-9a-fA-F]{6}$/),
});

export const pushedPlaceSchema = pushedRecordSchema
  .extend({
    name: createTextSchema(MAX_NAME_LENGTH).min(1),
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    address: createTextSchema(MAX_ADDRESS_LENGTH).nullable().default(null),
    note: createTextSchema(MAX_NOTE_LENGTH).nullable().default(null),
    providerId: createTextSchema(MAX_PROVIDER_ID_LENGTH).nullable().default(null),
    hoursJson: createTextSchema(MAX_HOURS_JSON_LENGTH).nullable().default(null),
    groupId: recordIdSchema,
    groupUpdatedAt: clientTimestampSchema.nullish().describe('Defaults to updatedAt.'),
    createdAt: clientTimestampSchema,
  })
  .transform((place) => ({ ...place, groupUpdatedAt: place.groupUpdatedAt ?? place.updatedAt }));

export const pushedVisitSchema = pushedRecordSchema.extend({
  placeId: recordIdSchema,
  date: calendarDateSchema,
  createdAt: clientTimestampSchema,
});

const storedRecordSchema = z.object({
  id: z.string(),
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});

export const syncGroupSchema = storedRecordSchema
  .extend({
    name: z.string(),
    intervalDays: z.int(),
    color: z.string(),
    ownerCode: z.string(),
    shared: z
      .boolean()
      .describe('True while the group has a second member or a pending invitation.'),
  })
  .meta({ id: 'SyncGroup' });

export const syncPlaceSchema = storedRecordSchema
  .extend({
    name: z.string(),
    lat: z.number(),
    lng: z.number(),
    address: z.string().nullable(),
    note: z.string().nullable(),
    providerId: z.string().nullable(),
    hoursJson: z.string().nullable(),
    groupId: z.string(),
    groupUpdatedAt: timestampSchema,
    createdAt: timestampSchema,
    createdBy: z.string(),
  })
  .meta({ id: 'SyncPlace' });

export const syncVisitSchema = storedRecordSchema
  .extend({
    placeId: z.string(),
    date: z.string().meta({ format: 'date' }),
    createdAt: timestampSchema,
    createdBy: z.string(),
  })
  .meta({ id: 'SyncVisit' });

export type RecordType = (typeof RECORD_TYPES)[number];
export type PushedGroup = z.infer<typeof pushedGroupSchema>;
export type PushedPlace = z.infer<typeof pushedPlaceSchema>;
export type PushedVisit = z.infer<typeof pushedVisitSchema>;
export type SyncGroup = z.infer<typeof syncGroupSchema>;
export type SyncPlace = z.infer<typeof syncPlaceSchema>;
export type SyncVisit = z.infer<typeof syncVisitSchema>;
