import { MAX_NAME_LENGTH } from '@/constants/limits';

import { countCharacters, toSearchKey } from '../../text';

const VARIANT_SEPARATOR = ' - ';
const ELLIPSIS = '…';

/** Names are equal when they differ only in case, spacing or the style of their apostrophes. */
export function toNameKey(name: string): string {
  return toSearchKey(name)
    .replace(/\u200B/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ');
}

export function joinProductName(title: string, variant: string | null): string {
  return variant === null ? title : title + VARIANT_SEPARATOR + variant;
}

/** Returns a name within the length limit. The title is cut first, since the variant tells products apart. */
export function fitProductName(title: string, variant: string | null): string {
  const fullName = joinProductName(title, variant);
  if (countCharacters(fullName) <= MAX_NAME_LENGTH) return fullName;
  const suffix = joinProductName(ELLIPSIS, variant);
  const [text, ending] =
    countCharacters(suffix) <= MAX_NAME_LENGTH / 2 ? [title, suffix] : [fullName, ELLIPSIS];
  const keptCharacters = Array.from(text).slice(0, MAX_NAME_LENGTH - countCharacters(ending));
  return keptCharacters.join('').trimEnd() + ending;
}

/** Lists the ways in which a seller writes a product's title and variant as one name. */
export function listProductNameSpellings(title: string, variant: string | null): string[] {
  const name = fitProductName(title, variant);
  return variant === null
    ? [name]
    : [name, `${title} (${variant})`, `${title} ${variant}`, `${title}, ${variant}`];
}
