import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { CardSegment } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SectionTitle } from '../../../components/SectionTitle';
import { Touchable } from '../../../components/Touchable';
import type { DueState } from '../../../domain/due';
import { spacing } from '../../../styles/tokens';

interface SectionHeaderProps {
  dueState: DueState;
  placeCount: number;
  isExpanded: boolean;
  onPress: () => void;
}

export function SectionHeader({
  dueState,
  placeCount,
  isExpanded,
  onPress,
}: SectionHeaderProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`due.states.${dueState}`);

  return (
    <Touchable
      aria-label={t('lists.sectionLabel', {
        title,
        places: t('common.places', { count: placeCount }),
      })}
      aria-expanded={isExpanded}
      style={styles.header}
      onPress={onPress}
    >
      <SectionTitle title={title} count={placeCount} />
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
    </Touchable>
  );
}

export function ShowMoreRow({
  hiddenCount,
  onPress,
}: {
  hiddenCount: number;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <CardSegment isFirst={false} isLast>
      <Button
        label={t('lists.showMore', { count: hiddenCount })}
        tone="text"
        size="compact"
        onPress={onPress}
      />
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
    paddingRight: spacing.sm,
  },
});
