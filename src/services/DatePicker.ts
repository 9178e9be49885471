import type { ComponentType } from 'react';

/** Dates are local calendar dates, `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  /** The latest selectable date, which is also preselected. */
  maximumDate: string;
  onConfirm: (date: string) => void;
  onDismiss: () => void;
}

/** A modal picker that is open while it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
