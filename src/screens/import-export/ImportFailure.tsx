import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconIllustration } from '../../components/IconIllustration';
import { Tag } from '../../components/Tag';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { i18n } from '../../i18n';
import type { FailedStage } from '../../import-export/importStage';
import { useChooseFile } from './useChooseFile';
import { useImportSession } from './useImportSession';

function formatProblemMessage(problem: FailedStage['problem']): string {
  if ('limit' in problem) {
    return i18n.t(`importExport.problems.${problem.code}.message`, problem);
  }

  if ('rowNumber' in problem) {
    return i18n.t('importExport.problems.unbalancedQuote.message', problem);
  }

  return i18n.t(`importExport.problems.${problem.code}.message`);
}

export function ImportFailure({ stage }: { stage: FailedStage }): ReactNode {
  const { t } = useTranslation();
  const session = useImportSession();
  const chooseFile = useChooseFile();
  const { fileName, problem } = stage;
  const title = t(`importExport.problems.${problem.code}.title`);

  useAnnouncement(title);

  return (
    <EmptyState
      illustration={
        <>
          <IconIllustration icon="alert-circle-outline" tone="dangerTonal" />
          {fileName !== null && <Tag label={fileName} icon="document-outline" />}
        </>
      }
      title={title}
      message={formatProblemMessage(problem)}
    >
      <Button
        label={t('importExport.chooseAnotherFile')}
        icon="folder-open-outline"
        onPress={chooseFile}
      />
      <Button label={t('common.cancel')} tone="text" onPress={() => session.resetStage()} />
    </EmptyState>
  );
}
