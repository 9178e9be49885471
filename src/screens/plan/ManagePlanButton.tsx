import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import { useServices } from '../../contexts/ServicesContext';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useStoreLabel } from './useStoreLabel';

export function ManagePlanButton(props: Pick<ButtonProps, 'tone' | 'size'>): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const storeLabel = useStoreLabel();
  const openUrl = useOpenUrl();

  return (
    <Button
      label={t('plan.manage', { store: storeLabel })}
      icon="open-outline"
      onPress={() => openUrl(billing.manageUrl)}
      {...props}
    />
  );
}
