import type { CalendarProps, DatePickerService } from '@/services/date-picker';

function BrowserCalendar({ value, selectableRange, onChange, scheme }: CalendarProps) {
  return (
    <input
      type="date"
      aria-label="Calendar"
      defaultValue={value}
      min={selectableRange.from}
      max={selectableRange.to}
      onChange={({ target }) => target.value !== '' && target.validity.valid && onChange(target.value)}
      style={{ margin: 16, padding: 12, fontSize: 17, colorScheme: scheme }}
    />
  );
}

export function createBrowserDatePicker(): DatePickerService {
  return { kind: 'inline', Calendar: BrowserCalendar };
}
