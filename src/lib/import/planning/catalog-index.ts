import { groupBy, indexBy } from '../../collections';
import type { Product } from '../../model';
import { toSearchKey } from '../../text';
import { fitProductName, joinProductName, listProductNameSpellings, toNameKey } from './names';

/** Returns a lookup of the records that have a name. An identical name is preferred to an equal one. */
export function createNameIndex<Named extends { name: string }>(records: readonly Named[]) {
  const recordsByKey = groupBy(records, (record) => toNameKey(record.name));
  return (name: string): Named[] => {
    const matches = recordsByKey.get(toNameKey(name)) ?? [];
    const identicalMatches = matches.filter((record) => record.name === name);
    return identicalMatches.length > 0 ? identicalMatches : matches;
  };
}

export function createProductIndex(products: readonly Product[]) {
  const findByName = createNameIndex(products);
  const productsBySku = indexBy(products, (product) => product.sku && toSearchKey(product.sku));

  return {
    findBySku: (sku: string | null) => (sku === null ? undefined : productsBySku.get(toSearchKey(sku))),

    findByTitle(title: string, variant: string | null): Product[] {
      const matches =
        listProductNameSpellings(title, variant)
          .map(findByName)
          .find((list) => list.length > 0) ?? [];
      const fullName = joinProductName(title, variant);
      if (fitProductName(title, variant) === fullName) return matches;
      // Long titles can share their shortened name. The first line of the notes has the full one.
      return matches.filter(({ notes }) => toNameKey(notes?.split('\n')[0] ?? '') === toNameKey(fullName));
    },
  };
}
