import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { type Option, OptionRow } from './option-row';
import { useOptionSearch } from './option-search';
import { Sheet } from './sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  role: 'radio' | 'checkbox';
  onPressOption(value: Value): void;
  onClose(): void;
  emptyMessage?: string;
  footer?: ReactNode;
}

/** A searchable list of options in a sheet, which stays open until its owner unmounts it. */
export function OptionSheet<Value extends string>(props: OptionSheetProps<Value>) {
  const { title, options, selectedValues, role, onPressOption, onClose, emptyMessage, footer } = props;
  const { isSearchable, matches, searchField, emptyView } = useOptionSearch(options, emptyMessage);

  function renderOption(option: Option<Value>, key?: string) {
    const isSelected = selectedValues.includes(option.value);
    return (
      <OptionRow
        isInSheet
        key={key}
        option={option}
        role={role}
        isSelected={isSelected}
        onPress={() => onPressOption(option.value)}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onClose} isTall={isSearchable} footer={footer}>
      {searchField}
      {/* A virtualized list needs a fixed height, which only the tall sheet has. */}
      {isSearchable ? (
        <FlashList
          data={matches}
          keyExtractor={(option) => option.value}
          renderItem={({ item }) => renderOption(item)}
          ListEmptyComponent={emptyView}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      ) : (
        <ScrollView>
          {matches.length === 0 ? emptyView : matches.map((option) => renderOption(option, option.value))}
        </ScrollView>
      )}
    </Sheet>
  );
}
