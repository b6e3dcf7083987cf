import type { ComponentType, ReactNode } from 'react';

import type { Day } from '@/domain/dates';

export type DatePickerProps = {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, by mode. */
  value: string | null;
  minimum?: Day;
  maximum?: Day;
  /** The control's spoken name. */
  label: string;
  /** The value as it is shown and spoken. */
  valueText: string;
  isDisabled?: boolean;
  onChange: (value: string) => void;
  /** The face of the control: pressing it opens the picker. */
  children: ReactNode;
};

export type DatePicker = ComponentType<DatePickerProps>;
