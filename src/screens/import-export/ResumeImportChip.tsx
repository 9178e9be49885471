import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { useImportState } from './useImportSession';

/** Leads back to an import that the user left to search for one of its rows. */
export function ResumeImportChip(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const searchedRow = useImportState((state) => state.searchedRow);

  if (!searchedRow) {
    return null;
  }

  return (
    <Chip
      label={t('importExport.resume')}
      icon="return-up-back"
      isFloating
      onPress={() => navigation.navigate('ImportExport')}
    />
  );
}
