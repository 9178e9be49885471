import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { ConfirmDialog } from '../../components/Dialog';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useChooseFile } from './useChooseFile';

const SOURCES = [
  { key: 'googleMaps', icon: 'star-outline' },
  { key: 'mapApps', icon: 'map-outline' },
  { key: 'spreadsheet', icon: 'grid-outline' },
] as const;

type SourceKey = (typeof SOURCES)[number]['key'];

/** Explains how to get a file out of each kind of app. */
export function SourcesSection(): ReactNode {
  const { t } = useTranslation();
  const chooseFile = useChooseFile();
  const [openKey, setOpenKey] = useState<SourceKey | null>(null);

  function closeAndChooseFile(): void {
    setOpenKey(null);
    chooseFile();
  }

  return (
    <>
      <SectionTitle title={t('importExport.sources.title')} />
      <RowCard>
        {SOURCES.map(({ key, icon }) => (
          <ListRow
            key={key}
            title={t(`importExport.sources.${key}.name`)}
            subtitle={t(`importExport.sources.${key}.formats`)}
            leading={<IconTile icon={icon} />}
            hasChevron
            onPress={() => setOpenKey(key)}
          />
        ))}
      </RowCard>
      {openKey && (
        <ConfirmDialog
          title={t(`importExport.sources.${openKey}.name`)}
          message={t(`importExport.sources.${openKey}.steps`)}
          confirmLabel={t('importExport.chooseFile')}
          cancelLabel={t('common.close')}
          onConfirm={closeAndChooseFile}
          onDismiss={() => setOpenKey(null)}
        />
      )}
    </>
  );
}
