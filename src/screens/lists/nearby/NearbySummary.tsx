import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useClock } from '../../../contexts/ClockContext';
import { useLocationFix } from '../../../contexts/LocationContext';
import type { LocationFix } from '../../../domain/locationFix';
import { useNearbyRadius } from '../../../hooks/useNearbyRadius';
import { useOpenLocationSettings } from '../../../hooks/useOpenLocationSettings';
import { i18n } from '../../../i18n';
import { spacing } from '../../../styles/tokens';
import { StaleFixNotice } from '../where-next/StaleFixNotice';
import { FixLine } from './FixLine';

/** `now` ticks once a minute, so it can precede a new fix. */
function formatFixAge({ timestamp }: LocationFix, now: Date): string {
  const age = moment.duration(Math.max(0, now.getTime() - timestamp));

  return age.asHours() < 1
    ? i18n.t('nearby.locatedMinutesAgo', { count: age.minutes() })
    : i18n.t('nearby.locatedHoursAgo', { count: Math.floor(age.asHours()) });
}

interface NearbySummaryProps {
  fix: LocationFix;
  placeCount: number;
}

export function NearbySummary({ fix, placeCount }: NearbySummaryProps): ReactNode {
  const { t } = useTranslation();
  const { now } = useClock();
  const { radius } = useNearbyRadius();
  const { isStale, status, requestFix } = useLocationFix();
  const openSettings = useOpenLocationSettings();

  const refreshButton = (
    <Button
      label={t('nearby.refresh')}
      tone="text"
      size="compact"
      isLoading={status === 'locating'}
      style={styles.refreshButton}
      onPress={() => void requestFix()}
    />
  );

  return (
    <>
      <FixLine action={!isStale && refreshButton}>
        {t('nearby.summary', { count: placeCount, radius: radius.label })}
        {formatFixAge(fix, now)}
      </FixLine>
      {isStale && (
        <View style={styles.notice}>
          <StaleFixNotice />
        </View>
      )}
      {fix.isApproximate && (
        <View style={styles.notice}>
          <Banner
            tone="tonal"
            icon="locate-outline"
            title={t('nearby.approximate.title')}
            message={t('nearby.approximate.message')}
            action={{ label: t('location.openSettings'), onPress: () => openSettings('denied') }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  refreshButton: { paddingHorizontal: spacing.xs },
  notice: { paddingBottom: spacing.md },
});
