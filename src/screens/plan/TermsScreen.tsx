import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ManagePlanButton } from './ManagePlanButton';
import { useStoreLabel } from './useStoreLabel';

const SECTIONS = [
  { name: 'free', icon: 'heart-outline' },
  { name: 'payment', icon: 'diamond-outline' },
  { name: 'cancellation', icon: 'receipt-outline' },
  { name: 'lapse', icon: 'pause-circle-outline' },
  { name: 'content', icon: 'bookmark-outline' },
  { name: 'accuracy', icon: 'map-outline' },
] as const;

export function TermsScreen(): ReactNode {
  const { t } = useTranslation();
  const storeLabel = useStoreLabel();

  return (
    <Screen title={t('plan.terms.title')}>
      <RowCard>
        {SECTIONS.map(({ name, icon }) => (
          <ListRow
            key={name}
            title={t(`plan.terms.${name}.title`)}
            subtitle={t(`plan.terms.${name}.message`, { store: storeLabel })}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </RowCard>
      <ManagePlanButton tone="tonal" />
    </Screen>
  );
}
