import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePlan } from '../../contexts/SessionContext';
import { spacing } from '../../styles/tokens';
import { useStoreLabel } from './useStoreLabel';

const LINKS = [
  { route: 'Terms', labelKey: 'plan.terms.title' },
  { route: 'Privacy', labelKey: 'plan.privacy' },
] as const;

export function PlanFooter(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storeLabel = useStoreLabel();
  const isCanceled = usePlan().state === 'canceled';

  return (
    <View>
      <Text variant="caption" color="textMuted" align="center">
        {t(isCanceled ? 'plan.canceledNote' : 'plan.renewalNote', { store: storeLabel })}
      </Text>
      <View style={styles.links}>
        {LINKS.map(({ route, labelKey }) => (
          <Touchable
            key={route}
            role="link"
            style={styles.link}
            onPress={() => navigation.navigate(route)}
          >
            <Text variant="caption" color="textMuted" style={styles.linkLabel}>
              {t(labelKey)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  link: { justifyContent: 'center', paddingHorizontal: spacing.sm },
  linkLabel: { textDecorationLine: 'underline' },
});
