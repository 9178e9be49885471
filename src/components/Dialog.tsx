import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { createStylesHook } from '../contexts/ThemeContext';
import { radius, spacing } from '../styles/tokens';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { useRegisterDialog } from './DialogHost';
import { Text } from './Text';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  onDismiss: () => void;
}

/** Open while it is mounted. Its children render in a portal, outside the screen's navigation context. */
export function Dialog({ title, message, onDismiss, children }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  useRegisterDialog();

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView
          role="dialog"
          aria-label={title}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text variant="title" role="heading">
            {title}
          </Text>
          {message ? (
            <Text color="textMuted" style={styles.message}>
              {message}
            </Text>
          ) : null}
          {children}
        </ScrollView>
      </Modal>
    </Portal>
  );
}

interface ConfirmDialogProps extends DialogProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  onConfirm,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Dialog {...dialogProps}>
      {children}
      <ButtonRow>
        <Button
          label={cancelLabel ?? t('common.cancel')}
          tone="neutral"
          onPress={dialogProps.onDismiss}
        />
        <Button
          label={confirmLabel}
          tone={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Dialog>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  dialog: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: 400,
    maxHeight: '92%',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: 20 },
  message: { marginBottom: spacing.xs },
}));
