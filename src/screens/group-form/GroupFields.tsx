import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/TextField';
import type { Group } from '../../domain/records';
import { formatInputError } from '../../i18n/formatInputError';
import { DueStateBar } from '../groups/DueStateBar';
import { useGroupPlaces } from '../groups/useGroupPlaces';
import { ColorPicker } from './ColorPicker';
import { IntervalField } from './IntervalField';
import { intervalTextSchema, type GroupForm } from './useGroupForm';

interface GroupFieldsProps {
  control: GroupForm['control'];
  /** The group being edited, whose places preview the entered interval. */
  group?: Group;
}

export function GroupFields({ control, group }: GroupFieldsProps): ReactNode {
  const { t } = useTranslation();
  const statuses = useGroupPlaces(group?.id);
  const name = useController({ control, name: 'name' });
  const interval = useController({ control, name: 'intervalDays' });
  const color = useController({ control, name: 'color' });
  const enteredIntervalDays = intervalTextSchema.safeParse(interval.field.value).data;

  return (
    <>
      <TextField
        label={t('groups.form.name')}
        placeholder={t('groups.form.namePlaceholder')}
        value={name.field.value}
        error={formatInputError(name.fieldState.error?.message)}
        returnKeyType="done"
        isInSheet
        onChangeText={name.field.onChange}
      />
      <IntervalField
        value={interval.field.value}
        error={formatInputError(interval.fieldState.error?.message)}
        onChange={interval.field.onChange}
      />
      {group && statuses.length > 0 && (
        <DueStateBar statuses={statuses} intervalDays={enteredIntervalDays ?? group.intervalDays} />
      )}
      <ColorPicker value={color.field.value} onChange={color.field.onChange} />
    </>
  );
}
