const THAI_LEADING_VOWEL = /([\u0E40-\u0E44])([\u0E01-\u0E2E])/g;
/** Most Thai shop names start with this word for shop, which would give them all one initial. */
const THAI_SHOP_PREFIX = /^ร้าน(?=.)/;
const LATIN_ACCENTS_AND_THAI_TONE_MARKS = /[\u0300-\u036F\u0E47-\u0E4C]/g;

/** Returns the stored form of text: trimmed NFC. NUL is removed because SQLite's text functions stop at it. */
export function normalizeText(text: string): string {
  return text.replaceAll('\0', '').normalize('NFC').trim();
}

/** Returns the key that search and SKU uniqueness compare. SQLite itself folds the case of ASCII only. */
export function toSearchKey(text: string): string {
  return text.normalize('NFKC').toLowerCase().trim();
}

/**
 * Returns a key whose code point order is dictionary order for English and Thai: accents and tone
 * marks are ignored, and a Thai leading vowel sorts after its consonant.
 */
export function toSortKey(text: string): string {
  return toSearchKey(text)
    .normalize('NFD')
    .replace(LATIN_ACCENTS_AND_THAI_TONE_MARKS, '')
    .replace(THAI_LEADING_VOWEL, '$2$1');
}

/** Keeps the items whose search key contains every word of `query`. */
export function filterBySearch<Item>(
  items: readonly Item[],
  query: string,
  getSearchKey: (item: Item) => string,
): Item[] {
  const words = toSearchKey(query).split(/\s+/);
  return items.filter((item) => {
    const searchKey = getSearchKey(item);
    return words.every((word) => searchKey.includes(word));
  });
}

/** Counts code points, as SQLite's `length()` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Joins the parts that are present. */
export function joinParts(parts: readonly (string | null | undefined | false)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

/** Returns up to two letters for an avatar: one for each Latin word, or the first letter of another script. */
export function getInitials(name: string): string {
  const words = name.replace(THAI_SHOP_PREFIX, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}']*/gu) ?? [name];
  const [first = '', second = ''] = words.map((word) => Array.from(toSortKey(word))[0] ?? '');
  return (/^[a-z\d]{2}$/.test(first + second) ? first + second : first).toUpperCase();
}
