import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useAppState } from '../../contexts/StoreContext';
import { useToast } from '../../contexts/ToastContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { i18n } from '../../i18n';
import type { PreviewStage } from '../../import-export/importStage';
import type { ImportCounts, ImportPlan } from '../../import-export/planImport';
import { ActionError } from '../../store/actions/ActionError';
import { spacing } from '../../styles/tokens';
import { IgnoredColumnsBanner } from './IgnoredColumnsBanner';
import { countRowsByTab, PREVIEW_TABS, type PreviewTab } from './listItems';
import { PlanList } from './PlanList';
import { PreviewSummary } from './PreviewSummary';
import { useImportSession, useImportState } from './useImportSession';

/** Returns null when the import would add nothing. */
function formatConfirmLabel({ placeCount, visitCount, groupCount }: ImportCounts): string | null {
  if (placeCount > 0) {
    return i18n.t('importExport.preview.importPlaces', { count: placeCount });
  }

  if (visitCount > 0) {
    return i18n.t('importExport.preview.importVisits', { count: visitCount });
  }

  return groupCount > 0 ? i18n.t('importExport.preview.importGroups', { count: groupCount }) : null;
}

function findFirstTabWithRows(plan: ImportPlan): PreviewTab {
  return PREVIEW_TABS.find((tab) => countRowsByTab(plan)[tab] > 0) ?? 'new';
}

export function ImportPreview({ stage }: { stage: PreviewStage }): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const session = useImportSession();
  const groups = useAppState((state) => state.groups);
  const entries = useAppState((state) => state.entries);
  const isBackFromSearch = useImportState((state) => state.searchedRow !== null);
  const { fileName, plan } = stage;
  const [tab, setTab] = useState(isBackFromSearch ? 'skipped' : findFirstTabWithRows(plan));
  const confirmLabel = formatConfirmLabel(plan.counts);
  const tabOptions = PREVIEW_TABS.map((value) => ({
    value,
    label: t(`importExport.preview.tabs.${value}`, { count: countRowsByTab(plan)[value] }),
  }));

  useAnnouncement(t('importExport.preview.announcement', { fileName }));

  useEffect(() => {
    void session.refreshPreview();
  }, [session, groups, entries]);

  function reportFailure(error: unknown): void {
    showToast({
      message:
        error instanceof ActionError
          ? t(`common.actionErrors.${error.code}`)
          : t('importExport.preview.failed'),
    });
  }

  return (
    <PlanList
      fileName={fileName}
      plan={plan}
      tab={tab}
      header={
        <View style={styles.header}>
          <PreviewSummary stage={stage} />
          <IgnoredColumnsBanner labels={stage.parsed.ignoredColumns} />
          <SegmentedControl
            label={t('importExport.preview.tabsLabel')}
            options={tabOptions}
            value={tab}
            onChange={setTab}
          />
        </View>
      }
      emptyMessage={
        <Text color="textMuted" align="center" style={styles.emptyMessage}>
          {t(`importExport.preview.empty.${tab}`)}
        </Text>
      }
    >
      <Button label={t('common.cancel')} tone="neutral" onPress={() => session.resetStage()} />
      <Button
        label={confirmLabel ?? t('importExport.preview.nothingToImport')}
        disabled={confirmLabel === null}
        onPress={() => void session.confirmImport().catch(reportFailure)}
      />
    </PlanList>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  emptyMessage: { padding: spacing.xxl },
});
