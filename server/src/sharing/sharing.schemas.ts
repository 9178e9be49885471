import { z } from 'zod';

import { userCodeSchema } from '../auth/user-code.js';
import { recordIdSchema, timestampSchema } from '../sync/field.schemas.js';

export const INVITATION_STATUSES = [
  'pending',
  'accepted',
  'declined',
  'revoked',
  'expired',
] as const;

export const invitationRequestSchema = z
  .object({ groupId: recordIdSchema, toCode: userCodeSchema })
  .meta({ id: 'InvitationRequest' });

export const invitationSchema = z
  .object({
    id: z.string(),
    groupId: z.string(),
    groupName: z.string(),
    fromCode: z.string(),
    toCode: z.string(),
    status: z.enum(INVITATION_STATUSES),
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: 'Invitation' });

const membershipSchema = z
  .object({
    groupId: z.string(),
    userCode: z.string(),
    role: z.enum(['owner', 'member']),
    joinedAt: timestampSchema,
  })
  .meta({ id: 'Membership' });

export const groupMembersSchema = z
  .object({ members: membershipSchema.array(), invitations: invitationSchema.array() })
  .meta({ id: 'GroupMembers' });

export type InvitationStatus = (typeof INVITATION_STATUSES)[number];
export type InvitationRequest = z.infer<typeof invitationRequestSchema>;
export type Invitation = z.infer<typeof invitationSchema>;
export type GroupMembers = z.infer<typeof groupMembersSchema>;
