import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSearchBarStyles } from './searchBarStyles';

export function SearchButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useSearchBarStyles();

  return (
    <Touchable aria-label={t('map.search')} style={styles.bar} onPress={onPress}>
      <View style={styles.icon}>
        <Icon name="search" size={21} color="primary" />
      </View>
      <Text color="textMuted" numberOfLines={1} style={styles.text}>
        {t('map.search')}
      </Text>
      <View style={styles.icon}>
        <BrandMark height={22} />
      </View>
    </Touchable>
  );
}
