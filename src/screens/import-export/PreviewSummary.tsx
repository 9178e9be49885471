import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { GroupChip } from '../../components/GroupChips';
import { IconTile } from '../../components/IconTile';
import { StatTiles } from '../../components/StatTiles';
import { Text } from '../../components/Text';
import { isGroupReadOnly } from '../../domain/permissions';
import { useGroups } from '../../hooks/useGroups';
import { useViewer } from '../../hooks/useViewer';
import type { PreviewStage } from '../../import-export/importStage';
import { spacing } from '../../styles/tokens';
import { useImportSession } from './useImportSession';

function TargetGroupPicker({ targetGroupId }: { targetGroupId: string | null }): ReactNode {
  const { t } = useTranslation();
  const session = useImportSession();
  const viewer = useViewer();
  const groups = useGroups().filter((group) => !isGroupReadOnly(viewer, group));
  const targetGroup = groups.find(({ id }) => id === targetGroupId);

  return (
    <View style={styles.picker}>
      <Text variant="secondaryStrong" color="textMuted">
        {t('importExport.preview.destination')}
      </Text>
      <ChipRow>
        <Chip
          label={t('importExport.preview.fileGroups')}
          isSelected={targetGroupId === null}
          onPress={() => void session.chooseTargetGroup(null)}
        />
        {groups.map((group) => (
          <GroupChip
            key={group.id}
            group={group}
            isSelected={group === targetGroup}
            onPress={() => void session.chooseTargetGroup(group.id)}
          />
        ))}
      </ChipRow>
      {targetGroup?.shared && (
        <Banner
          tone="plan"
          icon="people"
          title={t('importExport.preview.sharedTitle')}
          message={t('importExport.preview.sharedMessage', { name: targetGroup.name })}
        />
      )}
    </View>
  );
}

export function PreviewSummary({ stage }: { stage: PreviewStage }): ReactNode {
  const { t } = useTranslation();
  const { placeCount, visitCount, groupCount } = stage.plan.counts;
  const counts = [
    { key: 'newPlaces', count: placeCount },
    { key: 'newVisits', count: visitCount },
    { key: 'newGroups', count: groupCount },
  ] as const;

  return (
    <Card style={styles.card}>
      <View style={styles.file}>
        <IconTile icon="document-text-outline" size={44} />
        <View style={styles.fileTexts}>
          <Text variant="section" role="heading" numberOfLines={2}>
            {stage.fileName}
          </Text>
          <Text variant="secondary" color="textMuted">
            {t('importExport.preview.nothingChanged')}
          </Text>
        </View>
      </View>
      <StatTiles
        stats={counts.map(({ key, count }) => ({
          label: t(`importExport.preview.${key}`, { count }),
          value: t(count > 0 ? 'importExport.preview.added' : 'common.count', { count }),
        }))}
      />
      <TargetGroupPicker targetGroupId={stage.targetGroupId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.md },
  file: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fileTexts: { flex: 1 },
  picker: { gap: spacing.xs },
});
