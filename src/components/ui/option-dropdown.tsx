import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { useTheme } from '@/context/appearance-context';

import { type Option, OptionRow } from './option-row';
import { useOptionSearch } from './option-search';
import { SheetHeader, useSheetStyle } from './sheet';

interface OptionDropdownProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onSelect(value: Value): void;
  onClose(): void;
  emptyMessage?: string;
}

/** react-native-element-dropdown's list, styled as a bottom sheet and open while it is mounted. */
export function OptionDropdown<Value extends string>(props: OptionDropdownProps<Value>) {
  const { title, options, value, onSelect, onClose, emptyMessage } = props;
  const { colors } = useTheme();
  const { isSearchable, matches, searchField, emptyView } = useOptionSearch(options, emptyMessage);
  const sheetStyle = useSheetStyle(isSearchable);
  const dropdownRef = useRef<IDropdownRef>(null);

  useEffect(() => dropdownRef.current?.open(), []);

  return (
    <Dropdown
      ref={dropdownRef}
      mode="modal"
      dropdownPosition="bottom"
      autoScroll={false}
      // The library writes an index into each item, so it gets copies.
      data={matches.map((option) => ({ ...option }))}
      labelField="label"
      valueField="value"
      onChange={(option: Option<Value>) => onSelect(option.value)}
      onBlur={onClose}
      search
      renderInputSearch={() => (
        <>
          <SheetHeader title={title} onClose={onClose} />
          {searchField}
        </>
      )}
      renderItem={(option: Option<Value>) => (
        <OptionRow
          isInSheet
          option={option}
          isSelected={option.value === value}
          onPress={() => onSelect(option.value)}
        />
      )}
      flatListProps={{
        accessibilityLabel: title,
        ListEmptyComponent: emptyView,
        // The library does not move its list clear of the keyboard.
        keyboardDismissMode: 'on-drag',
        initialNumToRender: 12,
        windowSize: 3,
      }}
      placeholder=""
      renderRightIcon={() => null}
      activeColor={colors.card}
      backgroundColor={colors.scrim}
      style={styles.anchor}
      containerStyle={[sheetStyle, styles.list]}
    />
  );
}

const styles = StyleSheet.create({
  // The caller draws the trigger. The library's own stays only to be measured.
  anchor: { position: 'absolute', top: 0, width: 2, height: 2, overflow: 'hidden' },
  // On a tablet the library leaves only the space under the anchor, which in a footer is too little.
  list: { position: 'absolute', bottom: 0, left: undefined, borderWidth: 0 },
});
