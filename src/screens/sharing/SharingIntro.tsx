import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconIllustration } from '../../components/IconIllustration';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';

const REQUIREMENTS = {
  signIn: { icon: 'people-outline', tone: 'tonal', routeName: 'Account' },
  signInAgain: { icon: 'people-outline', tone: 'tonal', routeName: 'Account' },
  plan: { icon: 'diamond-outline', tone: 'plan', routeName: 'Plan' },
  setup: { icon: 'cloud-upload-outline', tone: 'tonal', routeName: 'Account' },
} as const;

const BENEFITS = [
  { key: 'visits', icon: 'map-outline' },
  { key: 'code', icon: 'key-outline' },
  { key: 'privacy', icon: 'lock-closed-outline' },
] as const;

/** Says what sharing is, and leads to the step that the user still has to take. */
export function SharingIntro({
  requirement,
}: {
  requirement: keyof typeof REQUIREMENTS;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone, routeName } = REQUIREMENTS[requirement];

  return (
    <>
      <EmptyState
        illustration={<IconIllustration icon={icon} tone={tone} />}
        title={t(`sharing.intro.${requirement}.title`)}
        message={t(`sharing.intro.${requirement}.message`)}
      >
        <Button
          label={t(`sharing.intro.${requirement}.action`)}
          style={styles.button}
          onPress={() => navigation.navigate(routeName)}
        />
      </EmptyState>
      <RowCard>
        {BENEFITS.map((benefit) => (
          <ListRow
            key={benefit.key}
            title={t(`sharing.benefits.${benefit.key}.title`)}
            subtitle={t(`sharing.benefits.${benefit.key}.subtitle`)}
            leading={<IconTile icon={benefit.icon} tone={tone} />}
          />
        ))}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 200 },
});
