import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useRankedPlaces } from '../../hooks/useRankedPlaces';
import { spacing } from '../../styles/tokens';
import { NearbyList } from './nearby/NearbyList';
import { NoPlacesState } from './NoPlacesState';
import { WhereNextList } from './where-next/WhereNextList';

const LISTS = { whereNext: WhereNextList, nearby: NearbyList };

export function ListsScreen(): ReactNode {
  const { t } = useTranslation();
  const [listName, setListName] = useState<keyof typeof LISTS>('whereNext');
  const hasPlaces = useRankedPlaces().length > 0;
  const List = LISTS[listName];

  return (
    <Screen title={t('lists.title')} isTab isScrollable={false}>
      <View style={styles.switcher}>
        <SegmentedControl
          label={t('lists.title')}
          options={[
            { value: 'whereNext', label: t('lists.whereNext') },
            { value: 'nearby', label: t('lists.nearby') },
          ]}
          value={listName}
          onChange={setListName}
        />
      </View>
      <View style={styles.list}>{hasPlaces ? <List /> : <NoPlacesState />}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  list: { flex: 1 },
});
