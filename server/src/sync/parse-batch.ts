import { z } from 'zod';

import { recordIdSchema } from './field.schemas.js';
import {
  type PushedGroup,
  pushedGroupSchema,
  type PushedPlace,
  pushedPlaceSchema,
  type PushedVisit,
  pushedVisitSchema,
  type RecordType,
} from './record.schemas.js';
import type { PushRequest, RecordReference, RejectedRecord } from './sync.schemas.js';

const MAX_ECHOED_ID_LENGTH = 100;

const echoedIdSchema = z.object({ id: z.string().max(MAX_ECHOED_ID_LENGTH) }).catch({ id: '' });

export interface Batch {
  groups: PushedGroup[];
  places: PushedPlace[];
  visits: PushedVisit[];
  invalidRecords: RejectedRecord[];
  /** Every pushed record with a well-formed ID, valid or not. */
  references: RecordReference[];
}

export function parseBatch(request: PushRequest): Batch {
  const invalidRecords: RejectedRecord[] = [];
  const references: RecordReference[] = [];

  function parseRecords<Pushed>(
    type: RecordType,
    schema: z.ZodType<Pushed>,
    values: unknown[],
  ): Pushed[] {
    const validRecords: Pushed[] = [];

    for (const value of values) {
      const { id } = echoedIdSchema.parse(value);
      if (recordIdSchema.safeParse(id).success) {
        references.push({ type, id });
      }

      const result = schema.safeParse(value);
      if (result.success) {
        validRecords.push(result.data);
      } else {
        invalidRecords.push({ type, id, code: 'invalid_record' });
      }
    }

    return validRecords;
  }

  return {
    groups: parseRecords('group', pushedGroupSchema, request.groups),
    places: parseRecords('place', pushedPlaceSchema, request.places),
    visits: parseRecords('visit', pushedVisitSchema, request.visits),
    invalidRecords,
    references,
  };
}

export function listParents({ places, visits }: Batch): RecordReference[] {
  return [
    ...places.map((place): RecordReference => ({ type: 'group', id: place.groupId })),
    ...visits.map((visit): RecordReference => ({ type: 'place', id: visit.placeId })),
  ];
}
