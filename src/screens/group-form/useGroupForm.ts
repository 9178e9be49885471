import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { findLeastUsedColor } from '../../domain/groupRules';
import { DEFAULT_INTERVAL_DAYS, groupInputSchema, type GroupInput } from '../../domain/inputs';
import type { Group } from '../../domain/records';
import { useGroups } from '../../hooks/useGroups';

export const intervalTextSchema = z
  .string()
  .transform(Number)
  .pipe(groupInputSchema.shape.intervalDays);

const groupFormSchema = groupInputSchema.extend({ intervalDays: intervalTextSchema });

type GroupFormValues = z.input<typeof groupFormSchema>;

export type GroupForm = UseFormReturn<GroupFormValues, unknown, GroupInput>;

/** Without `group`, the form starts a new one. Fields that the user has not edited follow sync. */
export function useGroupForm(group?: Group): GroupForm {
  const groups = useGroups();

  return useForm({
    resolver: zodResolver(groupFormSchema),
    values: {
      name: group?.name ?? '',
      intervalDays: String(group?.intervalDays ?? DEFAULT_INTERVAL_DAYS),
      color: group?.color ?? findLeastUsedColor(groups),
    },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
}
