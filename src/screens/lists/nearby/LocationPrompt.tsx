import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { EmptyState } from '../../../components/EmptyState';
import { IconIllustration } from '../../../components/IconIllustration';
import { useLocationFix, type LocationStatus } from '../../../contexts/LocationContext';
import { useOpenLocationSettings } from '../../../hooks/useOpenLocationSettings';

const PROMPTS = {
  idle: 'idle',
  locating: 'idle',
  located: 'idle',
  denied: 'denied',
  servicesOff: 'servicesOff',
  timeout: 'failed',
  unavailable: 'failed',
} as const satisfies Record<LocationStatus, string>;

/** Says why there is no location fix, and offers the location button. */
export function LocationPrompt(): ReactNode {
  const { t } = useTranslation();
  const { status, requestFix } = useLocationFix();
  const openSettings = useOpenLocationSettings();
  const prompt = PROMPTS[status];
  const isTurnedOff = prompt === 'denied' || prompt === 'servicesOff';

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        illustration={
          <IconIllustration
            icon="navigate-outline"
            tone={prompt === 'idle' ? 'tonal' : 'neutral'}
          />
        }
        title={t(`nearby.prompts.${prompt}.title`)}
        message={t(`nearby.prompts.${prompt}.message`)}
      >
        <ButtonRow>
          {isTurnedOff && (
            <Button label={t('nearby.openSettings')} onPress={() => openSettings(prompt)} />
          )}
          <Button
            label={t(prompt === 'idle' ? 'nearby.locate' : 'common.retry')}
            icon="navigate"
            tone={isTurnedOff ? 'tonal' : 'primary'}
            onPress={() => void requestFix()}
          />
        </ButtonRow>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
