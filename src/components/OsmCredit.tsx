import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOpenUrl } from '../hooks/useOpenUrl';
import { Text } from './Text';
import { Touchable } from './Touchable';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function OsmCredit(): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <Touchable role="link" style={styles.link} onPress={() => openUrl(COPYRIGHT_URL)}>
      <Text variant="caption" color="textMuted">
        {t('common.osmCredit')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center' },
});
