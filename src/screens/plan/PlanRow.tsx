import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { usePlanSummary } from '../../hooks/usePlanSummary';

export function PlanRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = usePlanSummary();

  return (
    <ListRow
      title={t('plan.title')}
      subtitle={summary}
      leading={<IconTile icon="diamond-outline" tone="plan" />}
      hasChevron
      onPress={() => navigation.navigate('Plan')}
    />
  );
}
