import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '../../../components/Chip';
import { GroupFilterChips } from '../../../components/GroupChips';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { OpenNowChip } from '../../../components/OpenNowChip';
import { TextField } from '../../../components/TextField';
import { spacing } from '../../../styles/tokens';
import type { ListFilters } from './useListFilters';

export function FilterBar({ filters }: { filters: ListFilters }): ReactNode {
  const { t } = useTranslation();
  const { query, setQuery, groupFilter } = filters;

  return (
    <View style={styles.bar}>
      {query !== null && (
        <TextField
          label={t('lists.search')}
          isLabelHidden
          placeholder={t('lists.searchPlaceholder')}
          value={query}
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          leading={<Icon name="search" color="primary" />}
          trailing={
            <IconButton
              icon="close"
              label={t('lists.closeSearch')}
              tone="neutral"
              size={26}
              iconSize={16}
              style={styles.closeButton}
              onPress={() => setQuery(null)}
            />
          }
          onChangeText={setQuery}
        />
      )}
      <ChipRow>
        {query === null && (
          <IconButton
            icon="search"
            label={t('lists.search')}
            tone="surface"
            size={36}
            iconSize={18}
            style={styles.searchButton}
            onPress={() => setQuery('')}
          />
        )}
        <OpenNowChip
          isSelected={filters.isOpenNowSelected}
          onChange={filters.setIsOpenNowSelected}
        />
        {groupFilter.groups.length > 1 && <GroupFilterChips filter={groupFilter} />}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  searchButton: { marginHorizontal: -spacing.xs },
  closeButton: { marginRight: -spacing.md },
});
