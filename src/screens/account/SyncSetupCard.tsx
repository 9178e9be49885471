import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAppState, useAppStore } from '../../contexts/StoreContext';
import { useToast } from '../../contexts/ToastContext';
import { isLive } from '../../domain/records';
import { getVisits } from '../../domain/placeEntry';
import { useSyncSetupChoice } from '../../hooks/useSyncSetupChoice';
import type { PersistedState } from '../../store/appState';
import { spacing } from '../../styles/tokens';
import { linkAccount, type SetupChoice } from '../../sync/syncSetup';
import { DifferentAccountOptions } from './DifferentAccountOptions';
import { SyncSetupOption } from './SyncSetupOption';

function countRecords(entries: PersistedState['entries']): {
  placeCount: number;
  visitCount: number;
} {
  const liveEntries = [...entries.values()].filter(({ place }) => isLive(place));

  return {
    placeCount: liveEntries.length,
    visitCount: liveEntries.flatMap(getVisits).filter(isLive).length,
  };
}

function SetupQuestion({ choice }: { choice: SetupChoice }): ReactNode {
  const { t } = useTranslation();
  const entries = useAppState((state) => state.entries);
  const { placeCount, visitCount } = useMemo(() => countRecords(entries), [entries]);

  return (
    <View style={styles.question}>
      <Text variant="section" role="heading">
        {t(`sync.${choice}.title`)}
      </Text>
      <Text color="textMuted">
        {t(`sync.${choice}.message`, {
          places: t('common.places', { count: placeCount }),
          visits: t('common.visits', { count: visitCount }),
        })}
      </Text>
    </View>
  );
}

function UploadOrMergeOptions(): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const { showToast } = useToast();

  function startBackup(mode: 'upload' | 'merge'): void {
    linkAccount(store, mode);
    showToast({ message: t('sync.uploadOrMerge.chosen') });
  }

  return (
    <>
      <SyncSetupOption
        icon="git-merge-outline"
        title={t('sync.uploadOrMerge.merge')}
        description={t('sync.uploadOrMerge.mergeDescription')}
        tagLabel={t('sync.uploadOrMerge.recommended')}
        onPress={() => startBackup('merge')}
      />
      <SyncSetupOption
        icon="cloud-upload-outline"
        title={t('sync.uploadOrMerge.upload')}
        description={t('sync.uploadOrMerge.uploadDescription')}
        onPress={() => startBackup('upload')}
      />
    </>
  );
}

/** Asks what to do with the phone's records before the first sync. Otherwise it renders nothing. */
export function SyncSetupCard(): ReactNode {
  const choice = useSyncSetupChoice();

  if (!choice) {
    return null;
  }

  return (
    <Card style={styles.card}>
      <SetupQuestion choice={choice} />
      {choice === 'uploadOrMerge' ? <UploadOrMergeOptions /> : <DifferentAccountOptions />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  question: { gap: spacing.xs, marginBottom: spacing.sm },
});
