import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { foldText } from '../../domain/text';
import type { SkippedRow } from '../../import-export/parsedImport';
import type { RootScreenProps } from '../../navigation/routes';
import { needsPosition } from './listItems';
import { useImportSession } from './useImportSession';

interface SkippedRowItemProps {
  row: SkippedRow;
  /** The file that the user chose. A row names its own file only when that is another. */
  fileName: string;
  /** Folded. They mark the rows that the user has already added through Search. */
  savedNames: ReadonlySet<string>;
}

export function SkippedRowItem({ row, fileName, savedNames }: SkippedRowItemProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'ImportExport'>['navigation']>();
  const session = useImportSession();
  const { name, reason, origin } = row;
  const isSearchable = needsPosition(row) && name !== '';
  const isNameSaved = isSearchable && savedNames.has(foldText(name));
  const pendingIcon = isSearchable ? 'location-outline' : 'remove-circle-outline';
  const details = [
    origin.rowNumber !== null && origin.fileName !== fileName && origin.fileName,
    origin.rowNumber !== null && t('importExport.skipped.row', { rowNumber: origin.rowNumber }),
    isNameSaved
      ? t('importExport.skipped.sameNameSaved')
      : t(`importExport.skipped.reasons.${reason}`),
  ];

  function openSearch(): void {
    session.setSearchedRow(row);
    navigation.popTo('Tabs', { screen: 'Map', params: { searchText: name } });
  }

  return (
    <ListRow
      title={name || t('importExport.skipped.unnamed')}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={
        isNameSaved ? <IconTile icon="checkmark" /> : <IconTile icon={pendingIcon} tone="neutral" />
      }
      trailing={
        isSearchable && (
          <Button
            label={t('importExport.skipped.find')}
            aria-label={t('importExport.skipped.findPlace', { name })}
            tone={isNameSaved ? 'text' : 'tonal'}
            size="compact"
            onPress={openSearch}
          />
        )
      }
    />
  );
}
