import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { RowCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { OsmCredit } from '../../components/OsmCredit';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { spacing } from '../../styles/tokens';
import { AccountSection } from './AccountSection';
import { MapAndListsCard } from './MapAndListsCard';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen title={t('settings.title')} isTab>
      <AccountSection />

      <SectionTitle title={t('settings.mapAndLists')} />
      <MapAndListsCard />

      <SectionTitle title={t('settings.yourData')} />
      <RowCard>
        <ListRow
          title={t('settings.importExport')}
          leading={<IconTile icon="swap-vertical-outline" />}
          hasChevron
          onPress={() => navigation.navigate('ImportExport')}
        />
        <ListRow
          title={t('settings.privacy')}
          leading={<IconTile icon="shield-checkmark-outline" />}
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowCard>

      <View style={styles.footer}>
        <View style={styles.version}>
          <BrandMark height={17} />
          <Text variant="secondaryStrong" color="textMuted">
            {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
          </Text>
        </View>
        <OsmCredit />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingTop: spacing.md },
  version: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
