import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';

/** Returns "the App Store" or "Google Play". */
export function useStoreLabel(): string {
  const { t } = useTranslation();

  return t(`plan.stores.${useServices().billing.storeName}`);
}
