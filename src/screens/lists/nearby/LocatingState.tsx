import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '../../../components/Card';
import { SkeletonRows } from '../../../components/Skeleton';
import { spacing } from '../../../styles/tokens';
import { FixLine } from './FixLine';

export function LocatingState(): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <FixLine>{t('nearby.locating')}</FixLine>
      <RowCard>
        <SkeletonRows rowCount={4} />
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
});
