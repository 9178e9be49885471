import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupSwatch } from '../../components/GroupSwatch';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { useLocationFix } from '../../contexts/LocationContext';
import type { PlaceStatus } from '../../domain/placeStatus';
import { useDistance, type Distance } from '../../hooks/useDistance';
import { useOpenStatus } from '../../hooks/useOpenStatus';
import { WeekHours } from './WeekHours';

function DistanceTag({ distance }: { distance: Distance }): ReactNode {
  const { t } = useTranslation();
  const { requestFix } = useLocationFix();

  if (!distance.isStale) {
    return <Tag icon="navigate-outline" tone="tonal" label={distance.label} />;
  }

  return (
    <Touchable style={styles.tagButton} onPress={() => void requestFix()}>
      <Tag icon="refresh" label={`${distance.label} · ${t('location.refresh')}`} />
    </Touchable>
  );
}

/** The group, the opening hours, which expand to the week, and the distance. */
export function PlaceTags({ status: { place, group } }: { status: PlaceStatus }): ReactNode {
  const { t } = useTranslation();
  const distance = useDistance(place);
  const openStatus = useOpenStatus(place.hoursJson);
  const [isWeekExpanded, setIsWeekExpanded] = useState(false);

  return (
    <>
      <View style={styles.tags}>
        <Tag label={group.name} leading={<GroupSwatch color={group.color} />} />
        {group.shared && <Tag label={t('common.shared')} icon="people" tone="plan" />}
        {openStatus.state === 'unknown' ? (
          <Tag icon="time-outline" label={openStatus.label} />
        ) : (
          <Touchable
            aria-label={t('hours.weekLabel', { status: openStatus.label })}
            aria-expanded={isWeekExpanded}
            style={styles.tagButton}
            onPress={() => setIsWeekExpanded(!isWeekExpanded)}
          >
            <Tag
              icon="time-outline"
              label={openStatus.label}
              tone={openStatus.state === 'open' ? 'tonal' : 'neutral'}
              trailingIcon={isWeekExpanded ? 'chevron-up' : 'chevron-down'}
            />
          </Touchable>
        )}
        {distance && <DistanceTag distance={distance} />}
      </View>
      {isWeekExpanded && <WeekHours hoursJson={place.hoursJson} />}
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  // The touch target extends into the gaps around the tag, without widening them.
  tagButton: {
    justifyContent: 'center',
    maxWidth: '100%',
    marginVertical: -10,
    paddingVertical: 10,
  },
});
