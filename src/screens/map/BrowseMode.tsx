import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../components/Chip';
import { GroupFilterChips } from '../../components/GroupChips';
import { IconButton } from '../../components/IconButton';
import { LapsedPlanBanner } from '../../components/LapsedPlanBanner';
import type { Coordinates } from '../../domain/geo';
import { ResumeImportChip } from '../import-export/ResumeImportChip';
import { FirstRunCard } from './FirstRunCard';
import { GoNextCard } from './GoNextCard';
import { LocateButton, MAP_BUTTON_SIZE } from './LocateButton';
import { MapControls } from './MapControls';
import { SearchButton } from './SearchButton';
import type { MapFilter } from './useMapFilter';

interface BrowseModeProps {
  filter: MapFilter;
  onSearchPress: () => void;
  onAddPress: () => void;
  onLocated: (position: Coordinates) => void;
  onBottomInsetChange: (bottomInset: number) => void;
}

export function BrowseMode({
  filter,
  onSearchPress,
  onAddPress,
  onLocated,
  onBottomInsetChange,
}: BrowseModeProps): ReactNode {
  const { t } = useTranslation();
  const canFilter = filter.groups.length > 1;

  return (
    <MapControls
      header={
        <>
          <SearchButton onPress={onSearchPress} />
          <ChipRow>
            <ResumeImportChip />
            {canFilter && <GroupFilterChips filter={filter} isFloating />}
          </ChipRow>
          <LapsedPlanBanner />
        </>
      }
      buttons={
        <>
          <LocateButton onLocated={onLocated} />
          <IconButton
            icon="add"
            label={t('map.addPlace')}
            tone="primary"
            size={MAP_BUTTON_SIZE}
            iconSize={28}
            isFloating
            onPress={onAddPress}
          />
        </>
      }
      card={
        filter.hasSavedPlaces ? (
          <GoNextCard filter={filter} />
        ) : (
          <FirstRunCard onFindPress={onSearchPress} />
        )
      }
      onBottomInsetChange={onBottomInsetChange}
    />
  );
}
