import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useTheme } from '../../contexts/ThemeContext';
import type { Coordinates } from '../../domain/geo';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { PIN_PATH } from '../../styles/shapes';
import { spacing } from '../../styles/tokens';
import { getAdjustmentZoom } from './cameraMath';
import { CardPrompt } from './CardPrompt';
import { LocateButton } from './LocateButton';
import { MapControls } from './MapControls';
import type { MapRef } from './useMapCamera';

const PIN_SIZE = { width: 48, height: 60 };

/** Its tip marks the center of the map. */
function CenterPin(): ReactNode {
  const { colors } = useTheme();
  const top = useSafeAreaFrame().height / 2 - PIN_SIZE.height;

  return (
    <View style={[styles.pin, { top }]} aria-hidden>
      <Svg {...PIN_SIZE} viewBox="0 0 24 30">
        <Path
          d={PIN_PATH}
          fill={colors.brandPin}
          stroke={colors.onHero}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Circle cx={12} cy={12} r={4} fill={colors.onHero} />
      </Svg>
    </View>
  );
}

interface AdjustPinModeProps {
  mapRef: MapRef;
  initialPosition: Coordinates;
  /** Receives `initialPosition` when the user cancels. */
  onFinish: (position: Coordinates) => void;
  onLocated: (position: Coordinates) => void;
  onBottomInsetChange: (bottomInset: number) => void;
}

export function AdjustPinMode({
  mapRef,
  initialPosition,
  onFinish,
  onLocated,
  onBottomInsetChange,
}: AdjustPinModeProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { lat, lng } = initialPosition;

  useEffect(() => {
    const map = mapRef.current;

    void map
      ?.getCamera()
      .then(({ zoom }) => map.moveCamera({ lat, lng, zoom: getAdjustmentZoom(zoom) }));
  }, [mapRef, lat, lng]);

  function cancelAdjustment(): void {
    onFinish(initialPosition);
  }

  function confirmPosition(): void {
    void mapRef.current?.getCamera().then(onFinish);
  }

  useHardwareBack(true, cancelAdjustment);

  return (
    <>
      <CenterPin />
      <MapControls
        buttons={<LocateButton onLocated={onLocated} />}
        card={
          <CardPrompt title={t('map.adjustPin.title')} message={t('map.adjustPin.message')}>
            <View style={styles.buttons}>
              <ButtonRow>
                <Button label={t('common.cancel')} tone="neutral" onPress={cancelAdjustment} />
                <Button label={t('map.adjustPin.confirm')} onPress={confirmPosition} />
              </ButtonRow>
            </View>
          </CardPrompt>
        }
        cardInset={insets.bottom}
        onBottomInsetChange={onBottomInsetChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
  buttons: { marginTop: spacing.md },
});
