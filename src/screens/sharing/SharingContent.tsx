import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconNote } from '../../components/IconNote';
import { DetailedLapsedPlanBanner } from '../../components/LapsedPlanBanner';
import { SectionTitle } from '../../components/SectionTitle';
import { useSync } from '../../contexts/SyncContext';
import { useTheme } from '../../contexts/ThemeContext';
import { isLive, type Group } from '../../domain/records';
import { useGroups } from '../../hooks/useGroups';
import { spacing } from '../../styles/tokens';
import { Inbox } from './Inbox';
import { SharingGroupCard } from './SharingGroupCard';
import { useRefreshSharing } from './useRefreshSharing';
import { useScrollAboveKeyboard } from './useScrollAboveKeyboard';

interface SharingContentProps {
  userCode: string;
  /** This group comes first and starts expanded. */
  initialGroupId: string | undefined;
}

/** Shared groups come before private ones. */
function sortGroups(groups: Group[], firstGroupId: string | undefined): Group[] {
  const otherGroups = groups.filter(({ id }) => id !== firstGroupId);

  return [
    ...groups.filter(({ id }) => id === firstGroupId),
    ...otherGroups.filter(({ shared }) => shared),
    ...otherGroups.filter(({ shared }) => !shared),
  ];
}

export function SharingContent({ userCode, initialGroupId }: SharingContentProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { syncNow } = useSync();
  const refreshSharing = useRefreshSharing();
  const { scrollRef, onViewportLayout, onTargetLayout } = useScrollAboveKeyboard();
  const refresh = useMutation({ mutationFn: () => Promise.all([syncNow(), refreshSharing()]) });

  const groups = sortGroups(useGroups().filter(isLive), initialGroupId);
  const [expandedGroupId, setExpandedGroupId] = useState(groups.at(0)?.id);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isPending}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
          onRefresh={() => refresh.mutate()}
        />
      }
      onLayout={onViewportLayout}
    >
      <DetailedLapsedPlanBanner />
      <Inbox userCode={userCode} />
      <SectionTitle title={t('sharing.groups.title')} />
      {groups.map((group) => {
        const isExpanded = group.id === expandedGroupId;

        return (
          <View key={group.id} onLayout={(event) => isExpanded && onTargetLayout(event)}>
            <SharingGroupCard
              group={group}
              userCode={userCode}
              isExpanded={isExpanded}
              onToggle={() => setExpandedGroupId(isExpanded ? undefined : group.id)}
            />
          </View>
        );
      })}
      <IconNote icon="lock-closed-outline" text={t('sharing.groups.note')} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
