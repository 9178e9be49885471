import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { GroupSwatch } from '../../components/GroupSwatch';
import { RadioRow } from '../../components/RadioRow';
import { Tag } from '../../components/Tag';
import type { Group } from '../../domain/records';

interface MoveTargetPickerProps {
  targets: readonly Group[];
  selectedTarget: Group;
  onChange: (groupId: string) => void;
}

export function MoveTargetPicker({
  targets,
  selectedTarget,
  onChange,
}: MoveTargetPickerProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <View role="radiogroup" aria-label={t('groups.deletion.targetLabel')}>
        {targets.map(({ id, name, color, shared }) => (
          <RadioRow
            key={id}
            label={name}
            aria-label={shared ? t('common.sharedGroupName', { name }) : name}
            leading={<GroupSwatch color={color} />}
            trailing={shared && <Tag label={t('common.shared')} tone="plan" icon="people" />}
            isSelected={id === selectedTarget.id}
            onPress={() => onChange(id)}
          />
        ))}
      </View>
      {selectedTarget.shared && (
        <Banner
          tone="plan"
          icon="eye-outline"
          title={t('groups.deletion.sharedTargetTitle', { name: selectedTarget.name })}
          message={t('groups.deletion.sharedTargetMessage')}
        />
      )}
    </>
  );
}
