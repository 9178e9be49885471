import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { DoneStage } from '../../import-export/importStage';
import type { RootScreenProps } from '../../navigation/routes';
import { ImportHero } from './ImportHero';
import { PlanList } from './PlanList';
import { useImportSession } from './useImportSession';
import { useUndoImport } from './useUndoImport';

export function ImportDone({ stage }: { stage: DoneStage }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'ImportExport'>['navigation']>();
  const session = useImportSession();
  const undoImport = useUndoImport();
  const { fileName, plan, receipt } = stage;
  const messageKey = plan.counts.visitCount > 0 ? 'placesAndVisitsAdded' : 'placesAdded';
  const message = t(`importExport.done.${messageKey}`, {
    places: t('common.places', { count: plan.counts.placeCount }),
    visits: t('common.visits', { count: plan.counts.visitCount }),
    fileName,
  });

  useAnnouncement(message);

  function showOnMap(): void {
    const fitPlaceIds = receipt.addedEntries.map(({ place }) => place.id);

    navigation.popTo('Tabs', { screen: 'Map', params: { fitPlaceIds } });
  }

  return (
    <PlanList
      fileName={fileName}
      plan={plan}
      tab={plan.skippedRows.length > 0 ? 'skipped' : 'new'}
      header={
        <ImportHero icon="checkmark-done" title={t('importExport.done.title')} message={message}>
          {plan.counts.placeCount > 0 && (
            <Button
              label={t('importExport.done.showOnMap')}
              icon="map-outline"
              tone="hero"
              onPress={showOnMap}
            />
          )}
        </ImportHero>
      }
    >
      <Button
        label={t('importExport.undo.action')}
        icon="arrow-undo-outline"
        tone="neutral"
        onPress={undoImport}
      />
      <Button label={t('common.done')} onPress={() => session.resetStage()} />
    </PlanList>
  );
}
