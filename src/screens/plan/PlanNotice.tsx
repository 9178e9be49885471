import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useStoreLabel } from './useStoreLabel';

const ERROR_STYLE = { tone: 'dangerTonal', icon: 'alert-circle' } as const;

const NOTICE_STYLES = {
  pending: { tone: 'tonal', icon: 'hourglass-outline' },
  unverified: { tone: 'tonal', icon: 'hourglass-outline' },
  nothingToRestore: { tone: 'tonal', icon: 'information-circle' },
  paymentFailed: { tone: 'plan', icon: 'card-outline' },
  ended: { tone: 'plan', icon: 'pause-circle' },
  unconfirmed: { tone: 'plan', icon: 'pause-circle' },
  storeUnavailable: { tone: 'neutral', icon: 'storefront-outline' },
  otherAccount: ERROR_STYLE,
  refused: ERROR_STYLE,
  failed: ERROR_STYLE,
  restoreFailed: ERROR_STYLE,
  offline: ERROR_STYLE,
} as const;

export type PlanNoticeName = keyof typeof NOTICE_STYLES;

export function PlanNotice({ name }: { name: PlanNoticeName }): ReactNode {
  const { t } = useTranslation();
  const storeLabel = useStoreLabel();

  return (
    <Banner
      {...NOTICE_STYLES[name]}
      title={t(`plan.notices.${name}.title`)}
      message={t(`plan.notices.${name}.message`, { store: storeLabel })}
      isAnnounced
    />
  );
}
