import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAppState, useAppStore } from '../../contexts/StoreContext';
import { settingsSchema } from '../../domain/settings';
import { useGroups } from '../../hooks/useGroups';
import { useNearbyRadius } from '../../hooks/useNearbyRadius';
import { setDistanceUnit, updateSettings } from '../../store/actions/settingsActions';
import { RadiusDialog } from './RadiusDialog';
import { SwitchRow } from './SwitchRow';

const DISTANCE_UNITS = settingsSchema.shape.unit.options;

export function MapAndListsCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const groupCount = useGroups().length;
  const locateOnOpen = useAppState((state) => state.settings.locateOnOpen);
  const unit = useAppState((state) => state.settings.unit);
  const { radius } = useNearbyRadius();
  const [isPickingRadius, setIsPickingRadius] = useState(false);

  return (
    <>
      <RowCard>
        <ListRow
          title={t('settings.groups')}
          leading={<IconTile icon="bookmark-outline" />}
          value={t('common.count', { count: groupCount })}
          hasChevron
          onPress={() => navigation.navigate('Groups')}
        />
        <SwitchRow
          title={t('settings.locateOnOpen')}
          leading={<IconTile icon="navigate-outline" />}
          isOn={locateOnOpen}
          onChange={(isOn) => updateSettings(store, { locateOnOpen: isOn })}
        />
        <ListRow
          title={t('settings.unit')}
          leading={<IconTile icon="resize-outline" />}
          trailing={
            <View style={styles.unitControl}>
              <SegmentedControl
                label={t('settings.unit')}
                options={DISTANCE_UNITS.map((value) => ({
                  value,
                  label: t(`settings.units.${value}`),
                }))}
                value={unit}
                onChange={(selectedUnit) => setDistanceUnit(store, selectedUnit)}
              />
            </View>
          }
        />
        <ListRow
          title={t('settings.radius')}
          leading={<IconTile icon="radio-outline" />}
          value={radius.label}
          hasChevron
          onPress={() => setIsPickingRadius(true)}
        />
      </RowCard>
      {isPickingRadius && <RadiusDialog onDismiss={() => setIsPickingRadius(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  unitControl: { minWidth: 96 },
});
