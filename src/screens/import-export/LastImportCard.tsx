import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { ConfirmDialog } from '../../components/Dialog';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useImportState } from './useImportSession';
import { useUndoImport } from './useUndoImport';

/** Keeps Undo within reach after the user has looked at the result on the map. */
export function LastImportCard(): ReactNode {
  const { t } = useTranslation();
  const fileName = useImportState((state) => state.lastImport?.fileName);
  const undoImport = useUndoImport();
  const [isConfirming, setIsConfirming] = useState(false);

  if (fileName === undefined) {
    return null;
  }

  return (
    <>
      <RowCard>
        <ListRow
          title={t('importExport.undo.lastImport')}
          subtitle={fileName}
          leading={<IconTile icon="arrow-undo-outline" tone="neutral" />}
          onPress={() => setIsConfirming(true)}
        />
      </RowCard>
      {isConfirming && (
        <ConfirmDialog
          title={t('importExport.undo.confirmTitle')}
          message={t('importExport.undo.confirmMessage', { fileName })}
          confirmLabel={t('importExport.undo.action')}
          isDestructive
          onConfirm={undoImport}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
