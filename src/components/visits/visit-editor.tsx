import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { NoResults } from '@/components/ui/no-results';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { TextButton } from '@/components/ui/text-button';
import { useToday } from '@/context/settings-context';
import { navigateBack } from '@/hooks/navigation';
import { useActionRunner } from '@/hooks/use-action-runner';
import { useConfirm } from '@/hooks/use-confirm';
import { useListedProducts, useVisitStore } from '@/hooks/use-visit-store';
import { countDaysBetween } from '@/lib/dates';
import { filterBySearch } from '@/lib/text';
import { isEmptyEntry, type VisitProduct, type VisitSheet } from '@/lib/visits/model';

import { AddProductsSheet } from './add-products-sheet';
import { CountList } from './count-list';
import { CountProgress } from './count-progress';
import { CountHeadings } from './count-row';
import { CountTotals } from './count-totals';

function useLastVisitText({ lastVisitDate }: VisitSheet): string {
  const { t } = useTranslation();
  const today = useToday();
  if (lastVisitDate === null) return t('visits.firstVisit');
  const dayCount = countDaysBetween(lastVisitDate, today);
  return dayCount > 0 ? t('visits.lastVisit', { count: dayCount }) : t('visits.lastVisitToday');
}

export function VisitEditor({ sheet }: { sheet: VisitSheet }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { runAction } = useActionRunner();
  const { store, writeDraft, hasDraftFailed } = useVisitStore(sheet);
  const listedProducts = useListedProducts(store);
  const listRef = useRef<FlashListRef<VisitProduct>>(null);
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const [isAddingProducts, setIsAddingProducts] = useState(false);
  /** Why the last tap on Review did not lead on. The next edit clears it. */
  const [reviewError, setReviewError] = useState<{ message: string; rowIndex?: number } | null>(null);

  useEffect(() => store.subscribe(() => setReviewError(null)), [store]);
  useEffect(() => {
    if (reviewError?.rowIndex !== undefined)
      void listRef.current?.scrollToIndex({ index: reviewError.rowIndex, animated: true });
  }, [reviewError]);

  // A search also finds products that are not on the sheet, and typing in one adds it.
  const visibleProducts = query
    ? filterBySearch(sheet.products, query, (product) => product.searchKey).filter(
        (product) => !product.archived || listedProducts.includes(product),
      )
    : listedProducts;

  async function openReview(): Promise<void> {
    Keyboard.dismiss();
    const rowIndex = store.findInvalidRowIndex();
    const entries = store.listDraftEntries();
    if (rowIndex >= 0) {
      setQuery(null);
      setReviewError({
        message: t('visits.checkRow', { product: listedProducts[rowIndex]?.name }),
        rowIndex,
      });
    } else if (entries.every(isEmptyEntry)) {
      setReviewError({ message: t('visits.errors.emptyVisit') });
    } else {
      // The review reads the stored draft, so a failed write must stop here.
      await writeDraft(entries);
      router.navigate(`/shops/${sheet.shop.id}/visit-review`);
    }
  }

  function openProductList(): void {
    Keyboard.dismiss();
    setIsAddingProducts(true);
  }

  async function discardVisit(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('visits.discard.title'),
      message: t('visits.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await writeDraft([]);
    navigateBack();
  }

  return (
    <Screen
      leading="close"
      title={t('visits.title', { shop: sheet.shop.name })}
      subtitle={useLastVisitText(sheet)}
      action={
        query === null
          ? { label: t('visits.search'), icon: 'search', onPress: () => setQuery('') }
          : { label: t('visits.closeSearch'), icon: 'list', onPress: () => setQuery(null) }
      }
      toolbar={
        <>
          {query !== null && (
            <SearchField
              label={t('visits.searchPlaceholder')}
              value={query}
              onChangeText={setQuery}
              autoFocus
            />
          )}
          {query === null && listedProducts.length > 0 && <CountProgress store={store} />}
          {visibleProducts.length > 0 && <CountHeadings />}
        </>
      }
      footer={
        <>
          {hasDraftFailed && <Notice kind="warning" message={t('visits.draftFailed')} />}
          {reviewError && <Notice kind="error" message={reviewError.message} />}
          <CountTotals store={store} />
          <Button label={t('visits.review.open')} onPress={() => runAction(openReview)} />
        </>
      }
    >
      <CountList
        store={store}
        products={visibleProducts}
        listRef={listRef}
        searchText={query ?? ''}
        empty={
          query ? (
            <NoResults />
          ) : (
            <EmptyState
              icon="clipboard-outline"
              title={t('visits.emptyShelf.title')}
              message={t('visits.emptyShelf.message')}
            />
          )
        }
        footer={
          !query && (
            <>
              <Button
                label={t('visits.addProducts')}
                icon="add"
                variant="secondary"
                onPress={openProductList}
              />
              {listedProducts.length > 0 && (
                <TextButton
                  label={t('visits.discard.open')}
                  color="danger"
                  onPress={() => runAction(discardVisit)}
                />
              )}
            </>
          )
        }
      />
      {isAddingProducts && <AddProductsSheet store={store} onClose={() => setIsAddingProducts(false)} />}
    </Screen>
  );
}
