import moment from 'moment';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../src/components/Button';
import { ConfirmDialog } from '../../src/components/Dialog';
import { IconButton } from '../../src/components/IconButton';
import { Text } from '../../src/components/Text';
import { toCalendarDate } from '../../src/domain/calendarDate';
import type { DatePickerProps } from '../../src/services/DatePicker';

/** Stands in for the native date picker. */
export function CalendarDatePicker({
  title,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(maximumDate);
  const [monthsAgo, setMonthsAgo] = useState(0);

  const month = moment(maximumDate).startOf('month').subtract(monthsAgo, 'months');
  const dates = Array.from({ length: month.daysInMonth() }, (_, index) =>
    toCalendarDate(month.clone().add(index, 'days').toDate()),
  );

  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t('visits.confirmDate')}
      onConfirm={() => onConfirm(selectedDate)}
      onDismiss={onDismiss}
    >
      <View style={styles.header}>
        <Text variant="name" style={styles.month}>
          {month.format('MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          size={36}
          onPress={() => setMonthsAgo(monthsAgo + 1)}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          size={36}
          tone={monthsAgo === 0 ? 'neutral' : 'tonal'}
          disabled={monthsAgo === 0}
          onPress={() => setMonthsAgo(monthsAgo - 1)}
        />
      </View>
      <View testID="calendar" style={styles.grid}>
        {moment.weekdaysMin().map((weekday) => (
          <Text
            key={weekday}
            variant="captionStrong"
            color="textMuted"
            align="center"
            style={styles.cell}
          >
            {weekday}
          </Text>
        ))}
        {Array.from({ length: month.day() }, (_, index) => (
          <View key={index} style={styles.cell} />
        ))}
        {dates.map((date, index) => (
          <Button
            key={date}
            label={String(index + 1)}
            aria-label={moment(date).format('D MMMM')}
            size="compact"
            tone={date === selectedDate ? 'primary' : 'text'}
            disabled={date > maximumDate}
            style={styles.cell}
            onPress={() => setSelectedDate(date)}
          />
        ))}
      </View>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', minWidth: 0, paddingHorizontal: 0 },
});
