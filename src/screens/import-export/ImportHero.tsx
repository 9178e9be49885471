import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { HeroCard } from '../../components/HeroCard';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { spacing } from '../../styles/tokens';

interface ImportHeroProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** A picture of a file that becomes pins, over a message. Its child is the main button. */
export function ImportHero({ icon, title, message, children }: ImportHeroProps): ReactNode {
  return (
    <HeroCard style={styles.card}>
      <View style={styles.illustration} aria-hidden>
        <IconTile icon={icon} tone="heroTonal" size={52} />
        <Icon name="arrow-forward" size={18} color="onHeroMuted" />
        <View style={styles.pins}>
          <BrandMark height={30} variant="neverVisited" />
          <BrandMark height={52} variant="neverVisited" />
          <BrandMark height={30} variant="neverVisited" />
        </View>
      </View>
      <Text variant="titleLarge" color="onHero" role="heading" align="center">
        {title}
      </Text>
      <Text color="onHeroMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xl },
  illustration: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
  pins: { flexDirection: 'row', alignItems: 'flex-end' },
  message: { marginBottom: spacing.md },
});
