import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useImportSession, useImportState } from './useImportSession';

/** Keeps Undo and the skipped rows within reach after the user has looked at the map. */
export function LastImportCard(): ReactNode {
  const { t } = useTranslation();
  const session = useImportSession();
  const fileName = useImportState((state) => state.lastImport?.fileName);

  if (fileName === undefined) {
    return null;
  }

  return (
    <RowCard>
      <ListRow
        title={t('importExport.done.lastImport')}
        subtitle={fileName}
        leading={<IconTile icon="arrow-undo-outline" />}
        hasChevron
        onPress={() => session.showLastImport()}
      />
    </RowCard>
  );
}
