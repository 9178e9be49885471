import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { PrivacySummary } from './PrivacySummary';
import { PrivacyTopicRow } from './PrivacyTopicRow';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('privacy.title')}>
      <PrivacySummary />

      <SectionTitle title={t('privacy.sections.everyone')} />
      <RowCard>
        <PrivacyTopicRow topic="map" icon="map-outline" />
        <PrivacyTopicRow topic="lookup" icon="location-outline" />
        <PrivacyTopicRow topic="search" icon="search-outline" />
        <PrivacyTopicRow topic="directions" icon="navigate-outline" />
        <PrivacyTopicRow topic="export" icon="share-outline" />
        <PrivacyTopicRow topic="phoneBackup" icon="phone-portrait-outline" />
      </RowCard>

      <SectionTitle title={t('privacy.sections.plan')} />
      <RowCard>
        <PrivacyTopicRow topic="signIn" icon="person-outline" tone="plan" />
        <PrivacyTopicRow topic="payment" icon="card-outline" tone="plan" />
        <PrivacyTopicRow topic="sync" icon="cloud-done-outline" tone="plan" />
        <PrivacyTopicRow topic="sharing" icon="people-outline" tone="plan" />
      </RowCard>
    </Screen>
  );
}
