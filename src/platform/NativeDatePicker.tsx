import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { ConfirmDialog } from '../components/Dialog';
import { useTheme } from '../contexts/ThemeContext';
import { toCalendarDate } from '../domain/calendarDate';
import type { DatePicker, DatePickerProps } from '../services/DatePicker';

/** iOS compares its maximum as an exact instant, so the whole last day must lie before it. */
function getEndOfDay(date: string): Date {
  return moment(date).endOf('day').toDate();
}

/** The inline calendar reports only changes, so the preselected date needs a confirm button. */
function IosDatePicker({ title, maximumDate, onConfirm, onDismiss }: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => moment(maximumDate).toDate());

  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t('visits.confirmDate')}
      onConfirm={() => onConfirm(toCalendarDate(selectedDate))}
      onDismiss={onDismiss}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={selectedDate}
        maximumDate={getEndOfDay(maximumDate)}
        accentColor={colors.primary}
        style={styles.calendar}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </ConfirmDialog>
  );
}

/** Uses the imperative API, because the component reopens whenever a callback's identity changes. */
function AndroidDatePicker({ maximumDate, onConfirm, onDismiss }: DatePickerProps): ReactNode {
  const confirmDate = useEffectEvent(onConfirm);
  const dismissPicker = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: moment(maximumDate).toDate(),
      maximumDate: getEndOfDay(maximumDate),
      onValueChange: (_event, date) => confirmDate(toCalendarDate(date)),
      onDismiss: () => dismissPicker(),
    });
  }, [maximumDate]);

  return null;
}

export const NativeDatePicker: DatePicker =
  Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
