import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '../../../components/PillButton';
import { useAppState } from '../../../contexts/StoreContext';
import { hasCameraMoved } from '../cameraMath';
import type { PlaceSearch } from './usePlaceSearch';

/** Appears once the map has left the view that was searched. */
export function SearchAgainButton({ search }: { search: PlaceSearch }): ReactNode {
  const { t } = useTranslation();
  const { outcome, repeatSearch } = search;
  const lastCamera = useAppState(({ settings }) => settings.lastCamera);

  if (!outcome || !lastCamera || !hasCameraMoved(outcome.camera, lastCamera)) {
    return null;
  }

  return (
    <View style={styles.container}>
      <PillButton label={t('search.again')} icon="refresh" isFloating onPress={repeatSearch} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
});
