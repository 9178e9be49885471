import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconIllustration } from '../../../components/IconIllustration';

export function NoMatchState({ onClearFilters }: { onClearFilters: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <EmptyState
        illustration={<IconIllustration icon="search-outline" />}
        title={t('lists.noMatch.title')}
        message={t('lists.noMatch.message')}
      >
        <Button label={t('lists.noMatch.action')} tone="tonal" onPress={onClearFilters} />
      </EmptyState>
    </ScrollView>
  );
}
