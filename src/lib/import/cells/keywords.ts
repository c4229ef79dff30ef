import { LANGUAGES, type Translations, translations } from '@/locales';

import { MOVEMENT_TYPES, type MovementType } from '../../model';
import { removeHeaderUnit, toHeaderKey, toHeaderKeys } from '../columns/header-key';
import type { Cell } from '../files/sheet';

/** Returns the keys of a word's translations and of its other `|`-separated spellings. */
function listKeywords(getWord: (translation: Translations) => string, spellings: string): string[] {
  return [
    ...LANGUAGES.map((language) => toHeaderKey(getWord(translations[language]))),
    ...toHeaderKeys(spellings),
  ];
}

const TYPE_SPELLINGS: Record<MovementType, string> = {
  restock: 'restocked|delivery|delivered|ส่งของ|ส่งสินค้า|เติมของ|送货|铺货',
  sale: 'sales|sold|payment|ขายได้|การขาย|销售|卖出',
  return: 'returned|taken back|รับคืน',
  adjust: 'adjustment|ปรับสต๊อก|调整',
  loss: 'lost|damaged|ของเสีย|สูญหาย|损耗',
  refund: 'refunded|refunds|customer refund|คืนเงิน|การคืนเงิน|退款',
};

const TYPES_BY_KEYWORD = new Map(
  MOVEMENT_TYPES.flatMap((type) =>
    listKeywords(({ movements }) => movements.types[type], TYPE_SPELLINGS[type]).map(
      (key) => [key, type] as const,
    ),
  ),
);

const TRUE_KEYWORDS = listKeywords(({ columns }) => columns.yes, 'y|true|1|x|✓|archived');
const FALSE_KEYWORDS = listKeywords(({ columns }) => columns.no, 'n|false|0|active|ไม่ใช่|');
const CANCELLED_KEYWORDS = toHeaderKeys(
  'cancelled|canceled|void|voided|ยกเลิก|failed|declined|ยกเลิกแล้ว|已取消|取消|作废|已作废|交易关闭',
);
const REFUNDED_STATUS = /refund|returned|คืนเงิน|คืนสินค้า|退款|退货/;
const TOTAL_LABEL =
  /^((grand|sub)?totals?(sales|amount|due|sold|stock|value|\d*(items?|units?))?|sum|(ยอด)?รวม(ทั้งหมด|ทั้งสิ้น|ยอด|เงิน)?(\d+รายการ)?|合计|总计|共计|小计|合計|總計)$/;

export function parseMovementType(cell: Cell): MovementType | null {
  return TYPES_BY_KEYWORD.get(toHeaderKey(cell)) ?? null;
}

export function parseBoolean(cell: Cell): boolean | null {
  const key = toHeaderKey(cell);
  if (TRUE_KEYWORDS.includes(key)) return true;
  return FALSE_KEYWORDS.includes(key) ? false : null;
}

export function isCancelledStatus(cell: Cell): boolean {
  return CANCELLED_KEYWORDS.includes(toHeaderKey(cell));
}

export function isRefundedStatus(cell: Cell): boolean {
  return REFUNDED_STATUS.test(toHeaderKey(cell));
}

export function isTotalLabel(cell: Cell): boolean {
  return TOTAL_LABEL.test(removeHeaderUnit(toHeaderKey(cell)));
}
