import { METERS_PER_MILE } from '../domain/nearbyRadius';
import type { DistanceUnit } from '../domain/settings';
import { i18n } from '.';

const METERS_PER_KILOMETER = 1000;
const METERS_PER_FOOT = 0.3048;
const MIN_DISPLAYED_MILES = 0.1;
const MAX_VALUE_WITH_DECIMAL = 10;

function roundToTens(value: number): number {
  return Math.round(value / 10) * 10;
}

function roundLongDistance(value: number): number {
  return Number(value.toFixed(value < MAX_VALUE_WITH_DECIMAL ? 1 : 0));
}

export function formatDistance(meters: number, unit: DistanceUnit): string {
  if (unit === 'mi') {
    const miles = meters / METERS_PER_MILE;

    return miles < MIN_DISPLAYED_MILES
      ? i18n.t('location.feet', { value: roundToTens(meters / METERS_PER_FOOT) })
      : i18n.t('location.miles', { value: roundLongDistance(miles) });
  }

  return roundToTens(meters) < METERS_PER_KILOMETER
    ? i18n.t('location.meters', { value: roundToTens(meters) })
    : i18n.t('location.kilometers', { value: roundLongDistance(meters / METERS_PER_KILOMETER) });
}
