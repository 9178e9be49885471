import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { CardPrompt } from './CardPrompt';
import { Legend } from './Legend';

export function FirstRunCard({ onFindPress }: { onFindPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasIcons = !useIsNarrowScreen();

  return (
    <CardPrompt title={t('map.firstRun.title')} message={t('map.firstRun.message')}>
      <Legend />
      <ButtonRow>
        <Button
          label={t('map.firstRun.find')}
          icon={hasIcons ? 'search' : undefined}
          size="compact"
          onPress={onFindPress}
        />
        <Button
          label={t('map.firstRun.import')}
          icon={hasIcons ? 'download-outline' : undefined}
          tone="tonal"
          size="compact"
          onPress={() => navigation.navigate('ImportExport')}
        />
      </ButtonRow>
    </CardPrompt>
  );
}
