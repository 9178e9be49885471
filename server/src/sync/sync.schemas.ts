import { z } from 'zod';

import { clientTimestampSchema, timestampSchema } from './field.schemas.js';
import {
  pushedGroupSchema,
  pushedPlaceSchema,
  pushedVisitSchema,
  RECORD_TYPES,
  syncGroupSchema,
  syncPlaceSchema,
  syncVisitSchema,
} from './record.schemas.js';

export const MAX_PUSH_RECORD_COUNT = 500;
export const PULL_PAGE_SIZE = 1000;

const REJECTION_CODES = ['invalid_record', 'no_access', 'owner_only', 'author_only'] as const;

export const pullQuerySchema = z.object({
  since: clientTimestampSchema.optional().describe('The cursor of the previous pull.'),
});

/** Documents the items as `recordSchema` in the OpenAPI file, but leaves them unchecked. */
function createUncheckedArraySchema(recordSchema: z.ZodType): z.ZodType<unknown[]> {
  const items = z.toJSONSchema(recordSchema, { io: 'input', target: 'openapi-3.0' });

  return z
    .unknown()
    .meta({ type: 'array', items })
    .pipe(z.custom<unknown[]>(Array.isArray, 'must be an array'))
    .default([]);
}

/** Checks only the outer shape, so that one invalid record does not reject its batch. */
export const pushRequestSchema = z
  .object({
    groups: createUncheckedArraySchema(pushedGroupSchema),
    places: createUncheckedArraySchema(pushedPlaceSchema),
    visits: createUncheckedArraySchema(pushedVisitSchema),
  })
  .refine(
    ({ groups, places, visits }) =>
      groups.length + places.length + visits.length <= MAX_PUSH_RECORD_COUNT,
    `body must hold at most ${MAX_PUSH_RECORD_COUNT} records`,
  );

const recordReferenceSchema = z.object({
  type: z.enum(RECORD_TYPES).meta({ id: 'RecordType' }),
  id: z.string(),
});

const rejectedRecordSchema = recordReferenceSchema
  .extend({ code: z.enum(REJECTION_CODES).meta({ id: 'RejectionCode' }) })
  .meta({ id: 'RejectedRecord' });

const syncRecordsSchema = z.object({
  groups: syncGroupSchema.array(),
  places: syncPlaceSchema.array(),
  visits: syncVisitSchema.array(),
});

export const pullResponseSchema = syncRecordsSchema
  .extend({
    revokedRecords: recordReferenceSchema.meta({ id: 'RevokedRecord' }).array(),
    cursor: timestampSchema.nullable().describe('Null until the feed has an entry.'),
    hasMore: z.boolean(),
  })
  .meta({ id: 'SyncPullResponse' });

export const pushResponseSchema = syncRecordsSchema
  .extend({ rejectedRecords: rejectedRecordSchema.array() })
  .meta({ id: 'SyncPushResponse' });

export type RejectionCode = (typeof REJECTION_CODES)[number];
export type RecordReference = z.infer<typeof recordReferenceSchema>;
export type RejectedRecord = z.infer<typeof rejectedRecordSchema>;
export type SyncRecords = z.infer<typeof syncRecordsSchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
