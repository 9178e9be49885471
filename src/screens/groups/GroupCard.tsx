import Ionicons from '@expo/vector-icons/Ionicons';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { FactLine } from '../../components/PlaceFacts';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Group } from '../../domain/records';
import { applyOpacity } from '../../styles/applyOpacity';
import { radius, spacing } from '../../styles/tokens';
import { DueStateBar } from './DueStateBar';
import { useGroupPlaces } from './useGroupPlaces';

const TILE_OPACITY = 0.16;

export function GroupCard({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const statuses = useGroupPlaces(group.id);

  return (
    <Touchable onPress={() => navigation.navigate('GroupForm', { groupId: group.id })}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <View style={[styles.tile, { backgroundColor: applyOpacity(group.color, TILE_OPACITY) }]}>
            <Ionicons name="bookmark" size={20} color={group.color} aria-hidden />
          </View>
          <View style={styles.texts}>
            <View style={styles.title}>
              <Text variant="name" style={styles.name}>
                {group.name}
              </Text>
              {group.shared && <Tag label={t('common.shared')} tone="plan" icon="people" />}
            </View>
            <FactLine>
              {t('groups.interval', { count: group.intervalDays })}
              {statuses.length > 0 && t('common.places', { count: statuses.length })}
            </FactLine>
          </View>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </View>
        {statuses.length > 0 ? (
          <DueStateBar statuses={statuses} intervalDays={group.intervalDays} />
        ) : (
          <FactLine>{t('groups.noPlaces')}</FactLine>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  texts: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { maxWidth: '100%' },
});
