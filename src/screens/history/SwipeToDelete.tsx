import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStylesHook } from '../../contexts/ThemeContext';
import { spacing } from '../../styles/tokens';

interface SwipeToDeleteProps extends PropsWithChildren {
  label: string;
  onDelete: () => void;
}

/** A swipe to the left reveals a Delete button. */
export function SwipeToDelete({ label, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      renderRightActions={() => (
        <Touchable
          aria-label={label}
          aria-hidden={!isOpen}
          disabled={!isOpen}
          style={styles.button}
          onPress={onDelete}
        >
          <Icon name="trash-outline" color="onError" />
          <Text variant="captionStrong" color="onError">
            {t('common.delete')}
          </Text>
        </Touchable>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.error,
  },
}));
