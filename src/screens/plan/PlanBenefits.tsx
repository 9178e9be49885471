import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';

const BENEFITS = [
  { name: 'backup', icon: 'cloud-done-outline' },
  { name: 'sync', icon: 'sync-outline' },
  { name: 'sharing', icon: 'people-outline' },
] as const;

export function PlanBenefits(): ReactNode {
  const { t } = useTranslation();

  return (
    <RowCard>
      {BENEFITS.map(({ name, icon }) => (
        <ListRow
          key={name}
          title={t(`plan.benefits.${name}.title`)}
          subtitle={t(`plan.benefits.${name}.message`)}
          leading={<IconTile icon={icon} tone="plan" />}
        />
      ))}
    </RowCard>
  );
}
