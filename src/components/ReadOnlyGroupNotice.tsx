import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlan } from '../contexts/SessionContext';
import { useAppStore } from '../contexts/StoreContext';
import { createStylesHook } from '../contexts/ThemeContext';
import { useToast } from '../contexts/ToastContext';
import { isGroupReadOnly } from '../domain/permissions';
import type { Group } from '../domain/records';
import { useSyncGroupNames } from '../hooks/useSyncGroupNames';
import { useViewer } from '../hooks/useViewer';
import { radius, spacing } from '../styles/tokens';
import { copyGroupPrivately } from '../sync/privateCopies';
import { Banner } from './Banner';
import { Button } from './Button';

export function ReadOnlyGroupNotice({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useAppStore();
  const viewer = useViewer();
  const isCheckingRenewal = usePlan().state === 'checking';
  const groupNames = useSyncGroupNames();
  const { showToast } = useToast();

  function copyGroup(): void {
    const { name } = copyGroupPrivately(store, group.id, groupNames);
    showToast({ message: t('sync.readOnly.copied', { name }) });
  }

  if (isCheckingRenewal || !isGroupReadOnly(viewer, group)) {
    return null;
  }

  return (
    <View style={styles.notice}>
      <Banner
        tone="plan"
        icon="lock-closed"
        title={t('sync.readOnly.title')}
        message={t('sync.readOnly.message')}
      />
      <Button
        label={t('sync.readOnly.copy')}
        icon="copy-outline"
        tone="surface"
        size="compact"
        style={styles.button}
        onPress={copyGroup}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  notice: { borderRadius: radius.button, backgroundColor: colors.planContainer },
  button: { marginHorizontal: spacing.md, marginBottom: spacing.md },
}));
