import type { ReactNode } from 'react';

import { FilterBar } from './FilterBar';
import { NoMatchState } from './NoMatchState';
import { RankedSections } from './RankedSections';
import { useListFilters } from './useListFilters';

export function WhereNextList(): ReactNode {
  const { filters, statuses, isSearching } = useListFilters();

  // A new filter starts a new list: scrolled to the top, at its first pick, with no section collapsed.
  const listKey = [filters.groupFilter.groupId, filters.isOpenNowSelected, isSearching].join();

  return (
    <>
      <FilterBar filters={filters} />
      {statuses.length > 0 ? (
        <RankedSections key={listKey} statuses={statuses} isSearching={isSearching} />
      ) : (
        <NoMatchState onClearFilters={filters.clearFilters} />
      )}
    </>
  );
}
