import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useIsVoiceOverRunning } from '@/hooks/use-accessibility';
import { joinParts } from '@/lib/text';

import { Chip } from './chip';
import type { FieldProps } from './field';
import type { IconName } from './icon';
import { OptionDropdown } from './option-dropdown';
import type { Option } from './option-row';
import { OptionSheet } from './option-sheet';
import { PickerTrigger } from './picker-trigger';

interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
  placeholder?: string;
  /** Shown when the selected option has no icon of its own. */
  icon?: IconName;
  emptyMessage?: string;
  /** Draws the trigger as a chip. An inactive chip shows `label` instead of its value. */
  chip?: { isActive: boolean; showsValue?: boolean };
}

/** Chooses one of `options`. */
export function Select<Value extends string>(props: SelectProps<Value>) {
  const { options, value, onChange, placeholder, icon, emptyMessage, chip, ...field } = props;
  const [isOpen, setIsOpen] = useState(false);
  const isVoiceOverRunning = useIsVoiceOverRunning();
  const selectedOption = options.find((option) => option.value === value);
  const listProps = { title: field.label, options, emptyMessage, onClose: () => setIsOpen(false) };

  function openList(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <View>
      {chip ? (
        <Chip
          label={joinParts([field.label, selectedOption?.label], ', ')}
          text={chip.isActive || chip.showsValue ? selectedOption?.label : field.label}
          icon={icon}
          isSelected={chip.isActive}
          hasMenu={!icon}
          onPress={openList}
        />
      ) : (
        <PickerTrigger
          {...field}
          valueText={selectedOption?.label}
          placeholder={placeholder}
          icon={selectedOption?.icon ?? icon}
          tone={selectedOption?.tone}
          hasChevron
          onPress={openList}
        />
      )}
      {isOpen && !isVoiceOverRunning && (
        <OptionDropdown {...listProps} value={value} onSelect={selectValue} />
      )}
      {/* The dropdown wraps its list in one accessible view, which hides the options from VoiceOver. */}
      {isOpen && isVoiceOverRunning && (
        <OptionSheet
          {...listProps}
          role="radio"
          selectedValues={value === null ? [] : [value]}
          onPressOption={selectValue}
        />
      )}
    </View>
  );
}
