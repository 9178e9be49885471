import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStylesHook } from '../../contexts/ThemeContext';
import { radius, spacing } from '../../styles/tokens';

interface SyncSetupOptionProps {
  icon: IconName;
  title: string;
  description: string;
  tagLabel?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export function SyncSetupOption({
  icon,
  title,
  description,
  tagLabel,
  isDestructive = false,
  onPress,
}: SyncSetupOptionProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable style={styles.option} onPress={onPress}>
      <IconTile icon={icon} tone={isDestructive ? 'dangerTonal' : 'tonal'} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="name" color={isDestructive ? 'error' : 'primary'}>
            {title}
          </Text>
          {tagLabel ? <Tag label={tagLabel} tone="tonal" /> : null}
        </View>
        <Text variant="secondary" color="textMuted">
          {description}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
  },
  texts: { flex: 1, gap: spacing.xs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
