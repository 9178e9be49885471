import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconIllustration } from '../../../components/IconIllustration';
import { useAppState } from '../../../contexts/StoreContext';
import type { LocationFix } from '../../../domain/locationFix';
import { listNearbyDue } from '../../../domain/nearby';
import { useNearbyRadius } from '../../../hooks/useNearbyRadius';
import { useRankedPlaces } from '../../../hooks/useRankedPlaces';
import { formatDistance } from '../../../i18n/formatDistance';

/** Names the closest due place, and offers the smallest radius that reaches it. */
export function NoneInRadiusState({ fix }: { fix: LocationFix }): ReactNode {
  const { t } = useTranslation();
  const statuses = useRankedPlaces();
  const unit = useAppState((state) => state.settings.unit);
  const { radius, options, setRadiusMeters } = useNearbyRadius();
  const [closest] = useMemo(() => listNearbyDue(statuses, fix, Infinity), [statuses, fix]);

  if (!closest) {
    return (
      <EmptyState
        illustration={<IconIllustration icon="checkmark-done-outline" />}
        title={t('nearby.nothingDue.title')}
        message={t('nearby.nothingDue.message')}
      />
    );
  }

  const widerRadius = options.find(({ meters }) => meters >= closest.distanceMeters);

  return (
    <EmptyState
      illustration={<IconIllustration icon="radio-outline" />}
      title={t('nearby.outOfRange.title', { radius: radius.label })}
      message={t('nearby.outOfRange.message', {
        name: closest.status.place.name,
        distance: formatDistance(closest.distanceMeters, unit),
      })}
    >
      {widerRadius && (
        <Button
          label={t('nearby.outOfRange.action', { radius: widerRadius.label })}
          onPress={() => setRadiusMeters(widerRadius.meters)}
        />
      )}
    </EmptyState>
  );
}

interface AllClosedStateProps {
  closedCount: number;
  onShowClosed: () => void;
}

export function AllClosedState({ closedCount, onShowClosed }: AllClosedStateProps): ReactNode {
  const { t } = useTranslation();
  const { radius } = useNearbyRadius();

  return (
    <EmptyState
      illustration={<IconIllustration icon="moon-outline" />}
      title={t('nearby.allClosed.title')}
      message={t('nearby.allClosed.message', { count: closedCount, radius: radius.label })}
    >
      <Button label={t('nearby.allClosed.action')} tone="tonal" onPress={onShowClosed} />
    </EmptyState>
  );
}
