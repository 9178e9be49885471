import { getDaysUntilDue, type PlaceStatus } from '../domain/placeStatus';
import { i18n } from '.';

/** Says in words why a place has its rank, such as "11 days overdue". */
export function formatDueReason(status: PlaceStatus): string {
  if (status.daysSince === null) {
    return i18n.t('due.states.neverVisited');
  }

  return status.daysSince === 0 ? i18n.t('due.visitedToday') : formatDueDate(status);
}

export function formatDueDate(status: PlaceStatus): string {
  const daysUntilDue = getDaysUntilDue(status);

  if (daysUntilDue === 0) {
    return i18n.t('due.dueToday');
  }

  return daysUntilDue > 0
    ? i18n.t('due.dueIn', { count: daysUntilDue })
    : i18n.t('due.overdue', { count: -daysUntilDue });
}

/** The spoken equivalent of a badge's or a pin's color and number. */
export function formatLastVisit({ daysSince }: PlaceStatus): string {
  return daysSince === null
    ? i18n.t('due.states.neverVisited')
    : i18n.t('due.lastVisit', { count: daysSince });
}
