import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { canRemoveRecord, isGroupReadOnly } from '../../domain/permissions';
import type { PlaceStatus } from '../../domain/placeStatus';
import { useOpenDirections } from '../../hooks/useOpenDirections';
import { useViewer } from '../../hooks/useViewer';
import type { RootScreenProps } from '../../navigation/routes';
import type { ColorName } from '../../styles/themes';
import { spacing } from '../../styles/tokens';
import { DeletePlaceDialog } from './DeletePlaceDialog';

interface ActionButtonProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  onPress: () => void;
}

function ActionButton({ icon, label, color = 'primary', onPress }: ActionButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={styles.action} onPress={onPress}>
      <Icon name={icon} size={23} color={color} />
      <Text variant="secondaryStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

export function PlaceActions({ status }: { status: PlaceStatus }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'PlaceSheet'>['navigation']>();
  const viewer = useViewer();
  const openDirections = useOpenDirections();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { place, group } = status;

  return (
    <View style={styles.actions}>
      <ActionButton
        icon="navigate-outline"
        label={t('placeSheet.directions')}
        onPress={() => openDirections(place)}
      />
      <ActionButton
        icon="time-outline"
        label={t('placeSheet.history')}
        onPress={() => navigation.navigate('History', { placeId: place.id })}
      />
      {!isGroupReadOnly(viewer, group) && (
        <ActionButton
          icon="create-outline"
          label={t('placeSheet.edit')}
          onPress={() => navigation.replace('PlaceForm', { placeId: place.id })}
        />
      )}
      {canRemoveRecord(viewer, group, place) && (
        <ActionButton
          icon="trash-outline"
          label={t('placeSheet.deletePlace')}
          color="error"
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      {isConfirmingDelete && (
        <DeletePlaceDialog status={status} onDismiss={() => setIsConfirmingDelete(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  action: { flexGrow: 1, alignItems: 'center', gap: spacing.xxs, padding: spacing.xs },
});
