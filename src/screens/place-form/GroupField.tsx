import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '../../components/Chip';
import { GroupChip } from '../../components/GroupChips';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { FieldError } from '../../components/TextField';
import type { Group } from '../../domain/records';
import { formatInputError } from '../../i18n/formatInputError';
import { spacing } from '../../styles/tokens';
import type { PlaceFormValues } from './usePlaceForm';

interface GroupFieldProps {
  control: Control<PlaceFormValues>;
  groups: Group[];
  /** Selected as soon as the group form returns it. */
  createdGroupId: string | undefined;
  /** True when the user may not move the place out of its group. */
  isLocked: boolean;
}

export function GroupField({
  control,
  groups,
  createdGroupId,
  isLocked,
}: GroupFieldProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control, name: 'groupId' });
  const { value: groupId, onChange: selectGroup } = field;
  const [initialGroupId] = useState(groupId);
  const isShared = groups.some(({ id, shared }) => id === groupId && shared);

  // The preselected group comes first, so that it is visible without scrolling.
  const firstGroupId = createdGroupId ?? initialGroupId;
  const orderedGroups = [
    ...groups.filter(({ id }) => id === firstGroupId),
    ...groups.filter(({ id }) => id !== firstGroupId),
  ];

  useEffect(() => {
    if (createdGroupId) {
      selectGroup(createdGroupId);
    }
  }, [createdGroupId, selectGroup]);

  function openGroupForm(): void {
    Keyboard.dismiss();
    navigation.navigate('GroupForm', { returnTo: 'PlaceForm' });
  }

  return (
    <View style={styles.field}>
      <Text variant="secondary" color="textMuted">
        {t('placeForm.group')}
      </Text>
      <ChipRow key={firstGroupId}>
        {orderedGroups.map((group) => (
          <GroupChip
            key={group.id}
            group={group}
            isSelected={group.id === groupId}
            onPress={() => selectGroup(group.id)}
          />
        ))}
        {!isLocked && (
          <Chip
            label={t('placeForm.newGroup')}
            aria-label={t('placeForm.newGroupLabel')}
            icon="add"
            onPress={openGroupForm}
          />
        )}
      </ChipRow>
      <FieldError message={formatInputError(fieldState.error?.message)} />
      {isShared && (
        <Tag
          tone="plan"
          icon="people"
          label={t(isLocked ? 'placeForm.lockedGroupHint' : 'placeForm.sharedHint')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xxs },
});
