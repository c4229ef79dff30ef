import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/appearance-context';
import { useServices } from '@/context/services-context';
import { useFormatter, useToday } from '@/context/settings-context';
import { EARLIEST_DATE } from '@/lib/dates';
import type { IsoDate } from '@/lib/model';

import { Button } from './button';
import type { FieldProps } from './field';
import { PickerTrigger } from './picker-trigger';
import { Sheet } from './sheet';

interface DateFieldProps extends FieldProps {
  value: IsoDate;
  onChange(date: IsoDate): void;
  /** Leaves the whole width to the date, which in a half-width field needs it. */
  isIconHidden?: boolean;
}

/** Picks a date no later than today with the system's picker. */
export function DateField({ value, onChange, isIconHidden, ...field }: DateFieldProps) {
  const { t } = useTranslation();
  const { datePicker } = useServices();
  const { colors, scheme } = useTheme();
  const { formatRelativeDay } = useFormatter();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const request = { value, onChange, selectableRange: { from: EARLIEST_DATE, to: today } };
  const closeSheet = () => setIsSheetOpen(false);

  function openPicker(): void {
    Keyboard.dismiss();
    if (datePicker.kind === 'dialog') datePicker.openDialog(request);
    else setIsSheetOpen(true);
  }

  return (
    <View>
      <PickerTrigger
        {...field}
        valueText={formatRelativeDay(value)}
        icon={isIconHidden ? undefined : 'calendar-outline'}
        onPress={openPicker}
      />
      {isSheetOpen && datePicker.kind === 'inline' && (
        <Sheet
          title={field.label}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          <View style={styles.calendar}>
            <datePicker.Calendar {...request} accentColor={colors.accent} scheme={scheme} />
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { alignItems: 'center' },
});
