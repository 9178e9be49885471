import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PinsIllustration } from './PinsIllustration';

export function NoPlacesState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        illustration={<PinsIllustration />}
        title={t('lists.empty.title')}
        message={t('lists.empty.message')}
      >
        <Button
          label={t('lists.empty.action')}
          icon="map-outline"
          onPress={() => navigation.navigate('Tabs', { screen: 'Map' })}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
