import moment from 'moment';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OsmCredit } from '../../components/OsmCredit';
import { Text } from '../../components/Text';
import { useClock } from '../../contexts/ClockContext';
import { createStylesHook } from '../../contexts/ThemeContext';
import { getWeekdayIndex, parseWeeklyHours } from '../../domain/weeklyHours';
import { formatDayHours } from '../../i18n/formatHours';
import { radius, spacing } from '../../styles/tokens';

const TODAY_TEXT = { variant: 'secondaryStrong', color: 'text' } as const;
const OTHER_DAY_TEXT = { variant: 'secondary', color: 'textMuted' } as const;

export function WeekHours({ hoursJson }: { hoursJson: string | null }): ReactNode {
  const styles = useStyles();
  const clock = useClock();

  return (
    <View style={styles.week}>
      {parseWeeklyHours(hoursJson)?.map((ranges, weekdayIndex) => {
        const textProps = weekdayIndex === getWeekdayIndex(clock.now) ? TODAY_TEXT : OTHER_DAY_TEXT;

        return (
          <View key={weekdayIndex} accessible style={styles.day}>
            <Text {...textProps}>
              {moment(clock.now)
                .isoWeekday(weekdayIndex + 1)
                .format('dddd')}
            </Text>
            <Text {...textProps} align="right" style={styles.ranges}>
              {formatDayHours(ranges, clock)}
            </Text>
          </View>
        );
      })}
      <OsmCredit />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  week: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.background,
  },
  day: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.xxs },
  ranges: { flex: 1 },
}));
