import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useGroups } from '../../hooks/useGroups';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/tokens';
import { GroupCard } from './GroupCard';

export function GroupsScreen({ navigation }: RootScreenProps<'Groups'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const groups = useGroups();

  return (
    <Screen title={t('groups.title')} isScrollable={false}>
      <FlashList
        data={groups}
        keyExtractor={(group) => group.id}
        // Otherwise a new group that sorts first would be inserted above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingTop: spacing.lg,
          paddingBottom: insets.bottom + spacing.lg,
        }}
        renderItem={({ item: group }) => (
          <View style={styles.item}>
            <GroupCard group={group} />
          </View>
        )}
        ListFooterComponent={
          <View style={styles.footer}>
            <Button
              label={t('groups.newGroup')}
              icon="add"
              onPress={() => navigation.navigate('GroupForm', {})}
            />
            <Text variant="secondary" color="textMuted" align="center" style={styles.explanation}>
              {t('groups.explanation')}
            </Text>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg },
  explanation: { paddingHorizontal: spacing.xxl },
});
