import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/tokens';
import { Tag } from './Tag';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  count?: number;
}

export function SectionTitle({ title, count }: SectionTitleProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <Text variant="section" role="heading" style={styles.title}>
        {title}
      </Text>
      {count !== undefined && <Tag label={t('common.count', { count })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flexShrink: 1 },
});
