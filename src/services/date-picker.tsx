import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import type { ColorScheme } from '@/constants/theme';
import { toLocalDate, toLocalDayBounds, toLocalNoon } from '@/lib/dates';
import type { DateRange, IsoDate } from '@/lib/model';

interface DateRequest {
  value: IsoDate;
  selectableRange: DateRange;
  onChange(date: IsoDate): void;
}

export interface CalendarProps extends DateRequest {
  accentColor: string;
  scheme: ColorScheme;
}

/** Android shows its own dialog. On iOS the app shows the system calendar in a sheet. */
export type DatePickerService =
  | { kind: 'dialog'; openDialog(request: DateRequest): void }
  | { kind: 'inline'; Calendar: ComponentType<CalendarProps> };

function toPickerProps({ value, selectableRange, onChange }: DateRequest) {
  return {
    mode: 'date' as const,
    value: toLocalNoon(value),
    minimumDate: toLocalDayBounds(selectableRange.from).start,
    maximumDate: toLocalDayBounds(selectableRange.to).end,
    onValueChange: (_event: unknown, date: Date) => onChange(toLocalDate(date)),
  };
}

function IosCalendar({ accentColor, scheme, ...request }: CalendarProps) {
  return (
    <DateTimePicker
      {...toPickerProps(request)}
      display="inline"
      accentColor={accentColor}
      themeVariant={scheme}
    />
  );
}

export function createDatePickerService(): DatePickerService {
  if (Platform.OS === 'ios') return { kind: 'inline', Calendar: IosCalendar };
  return { kind: 'dialog', openDialog: (request) => DateTimePickerAndroid.open(toPickerProps(request)) };
}
