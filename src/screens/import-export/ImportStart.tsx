import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconNote } from '../../components/IconNote';
import { ExportSection } from './ExportSection';
import { ImportHero } from './ImportHero';
import { LastImportCard } from './LastImportCard';
import { SourcesSection } from './SourcesSection';
import { useChooseFile } from './useChooseFile';

export function ImportStart(): ReactNode {
  const { t } = useTranslation();
  const chooseFile = useChooseFile();

  return (
    <>
      <ImportHero
        icon="document-text-outline"
        title={t('importExport.start.title')}
        message={t('importExport.start.message')}
      >
        <Button
          label={t('importExport.chooseFile')}
          icon="folder-open-outline"
          tone="hero"
          onPress={chooseFile}
        />
      </ImportHero>
      <LastImportCard />
      <SourcesSection />
      <ExportSection />
      <IconNote icon="lock-closed-outline" text={t('importExport.start.privacy')} />
    </>
  );
}
