import type { Option } from '@/components/ui/option-row';
import type { Id, Product, Shop } from '@/lib/model';
import { joinParts, toSearchKey } from '@/lib/text';

/** Archived records leave the pickers, except the one that an edited movement already has. */
export function excludeArchived<Entity extends Shop | Product>(
  records: readonly Entity[],
  keptId?: Id | null,
): Entity[] {
  return records.filter((record) => !record.archived || record.id === keptId);
}

export function toShopOption(shop: Shop): Option<Id> {
  return { value: shop.id, label: shop.name, description: shop.city ?? undefined };
}

export function toProductOption(product: Product): Option<Id> {
  return {
    value: product.id,
    label: product.name,
    description: product.sku ?? undefined,
    searchKey: toSearchKey(joinParts([product.name, product.sku], ' ')),
  };
}
