import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import type { ImportStage } from '../../import-export/importStage';
import { DateQuestion } from './DateQuestion';
import { ImportDone } from './ImportDone';
import { ImportFailure } from './ImportFailure';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportStart } from './ImportStart';
import { useImportSession, useImportState } from './useImportSession';

function StageContent({ stage }: { stage: ImportStage }): ReactNode {
  switch (stage.name) {
    case 'start':
      return <ImportStart />;
    case 'reading':
    case 'saving':
      return <ImportProgress stage={stage} />;
    case 'failed':
      return <ImportFailure stage={stage} />;
    case 'dateQuestion':
      return <DateQuestion problem={stage.problem} />;
    case 'preview':
      return <ImportPreview stage={stage} />;
    case 'done':
      return <ImportDone stage={stage} />;
  }
}

export function ImportExportScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useImportSession();
  const stage = useImportState((state) => state.stage);
  const hasOwnList = stage.name === 'preview' || stage.name === 'done';

  useEffect(() => {
    session.setSearchedRow(null);

    return () => {
      if (!session.state.getState().searchedRow) {
        session.resetStage();
      }
    };
  }, [session]);

  return (
    <Screen title={t('importExport.title')} isScrollable={!hasOwnList}>
      <StageContent stage={stage} />
    </Screen>
  );
}
