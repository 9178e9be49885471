import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useToast } from '../../contexts/ToastContext';
import { formatUserCode } from '../../domain/userCode';
import { spacing } from '../../styles/tokens';

export function UserCodeCard({ userCode }: { userCode: string }): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const formattedCode = formatUserCode(userCode);

  async function copyCode(): Promise<void> {
    const isCopied = await setStringAsync(userCode).catch(() => false);

    showToast({ message: t(isCopied ? 'account.userCode.copied' : 'account.userCode.copyFailed') });
  }

  function shareCode(): void {
    Share.share({ message: t('account.userCode.shareMessage', { userCode: formattedCode }) }).catch(
      () => showToast({ message: t('account.userCode.shareFailed') }),
    );
  }

  return (
    <Card style={styles.card}>
      <Text variant="secondary" color="textMuted" align="center">
        {t('account.userCode.label')}
      </Text>
      {/* The spaces make a screen reader spell the code out. */}
      <Text variant="display" align="center" role="heading" aria-label={[...userCode].join(' ')}>
        {formattedCode}
      </Text>
      <Text variant="secondary" color="textMuted" align="center" style={styles.hint}>
        {t('account.userCode.hint')}
      </Text>
      <ButtonRow>
        <Button
          label={t('account.userCode.copy')}
          icon="copy-outline"
          tone="tonal"
          size="compact"
          onPress={copyCode}
        />
        <Button
          label={t('account.userCode.share')}
          icon="share-outline"
          tone="tonal"
          size="compact"
          onPress={shareCode}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  hint: { marginBottom: spacing.sm },
});
