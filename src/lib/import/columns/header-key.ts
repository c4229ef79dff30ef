import { toSearchKey } from '../../text';
import type { Cell } from '../files/sheet';

const IGNORED_CHARACTERS = /[\s\u200B-\u200D\uFEFF_\-.:*'"?/]/g;
const TRAILING_UNIT = /(\([^()]*\)|\[[^[\]]*\]|[%$€£¥฿])$/;

/** Returns the form in which headers and keywords are compared: no case, spaces or punctuation. */
export function toHeaderKey(header: Cell): string {
  return toSearchKey(String(header)).replace(IGNORED_CHARACTERS, '');
}

/** Removes a unit or currency from a header key: `amount(thb)` becomes `amount`. */
export function removeHeaderUnit(headerKey: string): string {
  return headerKey.replace(TRAILING_UNIT, '');
}

/** Returns a header key's unit with its brackets, or an empty string. */
export function getHeaderUnit(headerKey: string): string {
  return TRAILING_UNIT.exec(headerKey)?.[0] ?? '';
}

/** Splits a `|`-separated list of spellings into header keys. */
export function toHeaderKeys(spellings: string): string[] {
  return spellings.split('|').map(toHeaderKey);
}
