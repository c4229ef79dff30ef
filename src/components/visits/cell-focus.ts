import type { TextInput } from 'react-native';

import type { Id } from '@/lib/model';
import type { VisitCell } from '@/lib/visits/rows';

export type CellFocus = ReturnType<typeof createCellFocus>;

/** Moves the focus between cells by product. Rows are recycled, so the native focus order is not theirs. */
export function createCellFocus() {
  const inputs = new Map<string, TextInput>();
  let pendingKey: string | null = null;

  return {
    /** Returns the cleanup function of a ref callback. */
    registerInput(productId: Id, cell: VisitCell, input: TextInput | null): () => void {
      const key = `${productId}:${cell}`;
      if (input) inputs.set(key, input);
      if (pendingKey === key) {
        pendingKey = null;
        input?.focus();
      }
      return () => {
        if (inputs.get(key) === input) inputs.delete(key);
      };
    },

    /** Returns false when the cell is not mounted. It then takes the focus as it mounts. */
    focusCell(productId: Id, cell: VisitCell): boolean {
      const key = `${productId}:${cell}`;
      const input = inputs.get(key);
      pendingKey = input ? null : key;
      input?.focus();
      return input !== undefined;
    },
  };
}
