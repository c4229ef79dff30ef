import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type RefObject, useState } from 'react';
import { Keyboard } from 'react-native';

import { GroupedList } from '@/components/ui/grouped-list';
import type { VisitProduct } from '@/lib/visits/model';
import type { VisitCell } from '@/lib/visits/rows';
import type { VisitStore } from '@/lib/visits/store';

import { createCellFocus } from './cell-focus';
import { CountRow } from './count-row';
import { EntryOptionsSheet } from './entry-options-sheet';

interface CountListProps {
  store: VisitStore;
  products: readonly VisitProduct[];
  listRef: RefObject<FlashListRef<VisitProduct> | null>;
  searchText: string;
  empty: ReactElement;
  footer: ReactNode;
}

export function CountList({ store, products, listRef, searchText, empty, footer }: CountListProps) {
  const [cellFocus] = useState(createCellFocus);
  const [optionsProduct, setOptionsProduct] = useState<VisitProduct | null>(null);

  function focusRow(index: number, cell: VisitCell): void {
    const product = products[index];
    if (!product) Keyboard.dismiss();
    else if (!cellFocus.focusCell(product.productId, cell)) void listRef.current?.scrollToIndex({ index });
  }

  function openOptions(product: VisitProduct): void {
    Keyboard.dismiss();
    setOptionsProduct(product);
  }

  return (
    <>
      <GroupedList
        ref={listRef}
        hasInputs
        resetKey={searchText}
        items={products}
        getKey={(product) => product.productId}
        renderRow={(product, index) => (
          <CountRow
            store={store}
            product={product}
            cellFocus={cellFocus}
            onSubmitCell={(cell) => focusRow(index + 1, cell)}
            onOpenOptions={() => openOptions(product)}
          />
        )}
        empty={empty}
        footer={footer}
      />
      {optionsProduct && (
        <EntryOptionsSheet store={store} product={optionsProduct} onClose={() => setOptionsProduct(null)} />
      )}
    </>
  );
}
