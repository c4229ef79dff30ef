import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { filterBySearch, toSearchKey } from '@/lib/text';

import type { Option } from './option-row';
import { SearchField } from './search-field';
import { Text } from './text';

/** A shorter list fits on the screen, so it needs no search field. */
const MIN_SEARCHABLE_OPTION_COUNT = 9;

/** The search field, matches and no-results message that the pickers share. */
export function useOptionSearch<Value>(options: readonly Option<Value>[], emptyMessage?: string) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  return {
    isSearchable,
    matches:
      query === ''
        ? options
        : filterBySearch(options, query, (option) => option.searchKey ?? toSearchKey(option.label)),
    searchField: isSearchable && (
      <View style={styles.search}>
        <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
      </View>
    ),
    emptyView: (
      <Text color="secondaryText" align="center" style={styles.empty}>
        {query === '' ? emptyMessage : t('common.noResultsTitle')}
      </Text>
    ),
  };
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  empty: { padding: SPACING.xl },
});
