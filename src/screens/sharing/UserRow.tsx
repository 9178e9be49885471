import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../contexts/ThemeContext';
import { formatUserCode } from '../../domain/userCode';
import { radius, spacing } from '../../styles/tokens';

const MONOGRAM_LENGTH = 2;

interface UserRowProps {
  userCode: string;
  subtitle: string;
  /** For an invitee who has not accepted yet. */
  isPending?: boolean;
  action?: ButtonProps;
}

export function UserRow({
  userCode,
  subtitle,
  isPending = false,
  action,
}: UserRowProps): ReactNode {
  const styles = useStyles();

  return (
    <ListRow
      title={formatUserCode(userCode)}
      subtitle={subtitle}
      leading={
        <View aria-hidden style={[styles.avatar, isPending ? styles.pending : styles.joined]}>
          <Text
            variant="secondaryStrong"
            color={isPending ? 'textMuted' : 'primary'}
            allowFontScaling={false}
          >
            {userCode.slice(0, MONOGRAM_LENGTH)}
          </Text>
        </View>
      }
      trailing={action && <Button size="compact" style={styles.action} {...action} />}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderRadius: radius.pill,
  },
  joined: { backgroundColor: colors.primaryContainer },
  pending: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.outline },
  // Aligns the label, not the button's padding, with the edge of the row's content.
  action: { marginRight: -spacing.md },
}));
