/** The secondary lines of a place's row or card. */
import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Group } from '../domain/records';
import { preventLineBreaks } from '../domain/text';
import type { Distance } from '../hooks/useDistance';
import { useOpenStatus } from '../hooks/useOpenStatus';
import { typography } from '../styles/tokens';
import { GroupSwatch } from './GroupSwatch';
import { Icon } from './Icon';
import { Text, type TextProps } from './Text';

/** Joins its children with middle dots, skipping those that are null or false. */
export function FactLine({ children, ...textProps }: TextProps): ReactNode {
  return (
    <Text variant="secondary" color="textMuted" {...textProps}>
      {Children.toArray(children).map((fact, index) => (
        <Fragment key={index}>
          {index > 0 && ' · '}
          {fact}
        </Fragment>
      ))}
    </Text>
  );
}

export function HoursFact({ hoursJson }: { hoursJson: string | null }): ReactNode {
  const { state, shortLabel: label } = useOpenStatus(hoursJson);

  return state === 'open' ? (
    <Text variant="secondaryStrong" color="primary">
      {label}
    </Text>
  ) : (
    label
  );
}

/** Grey once the fix has expired. */
export function DistanceFact({
  distance,
  color,
}: { distance: Distance } & Pick<TextProps, 'color'>): ReactNode {
  const label = preventLineBreaks(distance.label);

  return distance.isStale ? (
    label
  ) : (
    <Text variant="secondaryStrong" color={color}>
      {label}
    </Text>
  );
}

/** A FactLine that starts with the group's color, shared mark and name. */
export function GroupFactLine({ group, children }: PropsWithChildren<{ group: Group }>): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.groupLine}>
      <View style={styles.marks}>
        <GroupSwatch color={group.color} />
        {group.shared && (
          <View role="img" aria-label={t('common.shared')}>
            <Icon name="people" size={13} color="onPlanContainer" />
          </View>
        )}
      </View>
      <FactLine style={styles.facts}>
        {group.name}
        {children}
      </FactLine>
    </View>
  );
}

const styles = StyleSheet.create({
  groupLine: { flexDirection: 'row', alignItems: 'flex-start', gap: 5 },
  marks: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    height: typography.secondary.lineHeight,
  },
  facts: { flex: 1 },
});
