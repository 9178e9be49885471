import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard } from '../../../components/HeroCard';
import { FactLine } from '../../../components/PlaceFacts';
import { Text } from '../../../components/Text';
import { useToday } from '../../../contexts/ClockContext';
import { addDays } from '../../../domain/calendarDate';
import { getDaysUntilDue, type PlaceStatus } from '../../../domain/placeStatus';
import { findSoonestDue } from '../../../domain/ranking';
import { formatDateWithWeekday } from '../../../i18n/formatDate';
import { formatDueDate } from '../../../i18n/formatDue';
import { HeroSummary } from './HeroSummary';

export function NothingDueCard({ statuses }: { statuses: PlaceStatus[] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const soonest = findSoonestDue(statuses);

  if (!soonest) {
    return null;
  }

  return (
    <HeroCard>
      <HeroSummary
        status={soonest}
        overline={t('lists.nothingDue.overline')}
        title={t('lists.nothingDue.title')}
      >
        <Text variant="secondaryStrong" color="onHero">
          {t('lists.nothingDue.next', { name: soonest.place.name })}
        </Text>
        <FactLine color="onHeroMuted">
          {formatDueDate(soonest)}
          {formatDateWithWeekday(addDays(today, getDaysUntilDue(soonest)), today)}
        </FactLine>
      </HeroSummary>
    </HeroCard>
  );
}
