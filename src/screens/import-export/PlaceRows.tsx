import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupSwatch } from '../../components/GroupSwatch';
import { NeverVisitedDisc } from '../../components/DueBadge';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Tag } from '../../components/Tag';
import { useToday } from '../../contexts/ClockContext';
import { formatDate } from '../../i18n/formatDate';
import type { ImportedPlace } from '../../import-export/parsedImport';
import type { Destination } from '../../import-export/planDestinations';
import type { SavedMatch } from '../../import-export/planImport';
import { spacing } from '../../styles/tokens';

export function DestinationTitle({ destination }: { destination: Destination }): ReactNode {
  const { t } = useTranslation();
  const { groupId, group, places } = destination;

  return (
    <View style={styles.destination}>
      <GroupSwatch color={group.color} />
      <View style={styles.destinationName}>
        <SectionTitle title={group.name} count={places.length} />
      </View>
      {groupId === null && <Tag label={t('importExport.preview.newGroup')} tone="tonal" />}
    </View>
  );
}

export function NewPlaceRow({ place }: { place: ImportedPlace }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const lastVisitDate = place.visitDates.at(-1);
  const visitText = lastVisitDate
    ? t('importExport.preview.lastVisit', { date: formatDate(lastVisitDate, today) })
    : t('importExport.preview.neverVisited');
  const lines = [
    [visitText, place.address].filter(Boolean).join(' · '),
    place.shortenedText && t(`importExport.preview.shortened.${place.shortenedText}`),
  ];

  return (
    <ListRow
      title={place.name}
      subtitle={lines.filter(Boolean).join('\n')}
      leading={lastVisitDate ? <IconTile icon="time-outline" /> : <NeverVisitedDisc size={36} />}
    />
  );
}

export function SavedPlaceRow({ match }: { match: SavedMatch }): ReactNode {
  const { t } = useTranslation();
  const { entry, group, acceptsVisits } = match;
  const count = match.missingVisitDates.length;
  const lines = [
    t('importExport.preview.savedIn', { name: group.name }),
    count > 0 && !acceptsVisits && t('importExport.preview.withheldVisits', { count }),
  ];

  return (
    <ListRow
      title={entry.place.name}
      subtitle={lines.filter(Boolean).join('\n')}
      leading={<IconTile icon="checkmark" tone="neutral" />}
      trailing={
        count > 0 &&
        acceptsVisits && (
          <Tag label={t('importExport.preview.addsVisits', { count })} tone="tonal" />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  destination: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
  },
  destinationName: { flex: 1 },
});
