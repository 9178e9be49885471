import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { RadioRow } from '../../components/RadioRow';
import { useNearbyRadius } from '../../hooks/useNearbyRadius';

export function RadiusDialog({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const { radius, options, setRadiusMeters } = useNearbyRadius();

  function selectRadius(meters: number): void {
    setRadiusMeters(meters);
    onDismiss();
  }

  return (
    <Dialog
      title={t('settings.radius')}
      message={t('settings.radiusMessage')}
      onDismiss={onDismiss}
    >
      <View role="radiogroup" aria-label={t('settings.radius')}>
        {options.map(({ meters, label }) => (
          <RadioRow
            key={meters}
            label={label}
            isSelected={meters === radius.meters}
            onPress={() => selectRadius(meters)}
          />
        ))}
      </View>
      <Button label={t('common.cancel')} tone="neutral" onPress={onDismiss} />
    </Dialog>
  );
}
