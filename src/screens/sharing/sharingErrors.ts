import type { TFunction } from 'i18next';

import { ApiError } from '../../api/ApiError';

const EXPLAINED_ERROR_CODES = [
  'plan_required',
  'invitee_needs_plan',
  'owner_needs_plan',
  'cannot_invite_self',
  'already_member',
  'already_invited',
  'invitation_expired',
  'invitation_closed',
  'invitation_not_found',
  'group_not_found',
  'member_not_found',
] as const;

export class GroupNotSyncedError extends Error {}

export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'unreachable';
}

/** Resolves to null when the server has no such group for the user. */
export async function ignoreGroupNotFound<Result>(
  request: Promise<Result>,
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof ApiError && error.code === 'group_not_found') {
      return null;
    }

    throw error;
  }
}

export function formatSharingError(t: TFunction, error: unknown): string {
  if (error instanceof GroupNotSyncedError) {
    return t('sharing.errors.notSynced');
  }

  if (isUnreachable(error)) {
    return t('sharing.errors.offline');
  }

  const code = EXPLAINED_ERROR_CODES.find(
    (explainedCode) => error instanceof ApiError && error.code === explainedCode,
  );

  return t(`sharing.errors.${code ?? 'unknown'}`);
}
