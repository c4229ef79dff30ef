import { toHeaderKeys } from '../columns/header-key';

const MONTH_SPELLINGS = [
  'january|jan|มกราคม|ม.ค.',
  'february|feb|กุมภาพันธ์|ก.พ.',
  'march|mar|มีนาคม|มี.ค.',
  'april|apr|เมษายน|เม.ย.',
  'may|พฤษภาคม|พ.ค.',
  'june|jun|มิถุนายน|มิ.ย.',
  'july|jul|กรกฎาคม|ก.ค.',
  'august|aug|สิงหาคม|ส.ค.',
  'september|sept|sep|กันยายน|ก.ย.',
  'october|oct|ตุลาคม|ต.ค.',
  'november|nov|พฤศจิกายน|พ.ย.',
  'december|dec|ธันวาคม|ธ.ค.',
];

/** Month numbers, from 1, by the header key of an English or Thai month name. */
export const MONTHS_BY_NAME: ReadonlyMap<string, number> = new Map(
  MONTH_SPELLINGS.flatMap((spellings, index) =>
    toHeaderKeys(spellings).map((key) => [key, index + 1] as const),
  ),
);
