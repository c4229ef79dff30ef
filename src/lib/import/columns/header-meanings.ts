import type { AmountType } from '../answers';
import { type Field, QUANTITY_FIELDS } from './fields';
import {
  COUNT_OR_IDENTIFIER,
  GROSS_AMOUNT,
  LINE_TOTAL,
  NET_AMOUNT,
  PAYOUT,
  UNIT_PRICE,
} from './header-aliases';
import { getHeaderUnit, removeHeaderUnit, toHeaderKeys } from './header-key';

const MONEY_UNIT = /[$€£¥฿元]|บาท|\b(baht|thb|usd|eur|gbp|cny|rmb)\b/;
const COUNT_UNIT = /^.(pcs?|pieces|units|items|qty|ชิ้น|件|个).$/;
const DOCUMENT_NUMBER = /^(order|receipt|invoice|transaction|ticket|customer|product|item)(#|no|number|id)$/;
const PER_UNIT = /each|per(unit|item|piece)|ต่อ(ชิ้น|หน่วย)|每/;
const FOR_ALL_UNITS = /^.(total|รวม|合计).$/;
const AFTER_COMMISSION = /(after|less|netof)commission|payout|หัก(gp|ค่าฝากขาย|ค่าคอม)|扣除?(佣金|抽成)/;
const COMMISSION_OR_TAX = /commission|^(หัก)?(gp|ค่าฝากขาย|ค่าคอม)|佣金|抽成|^(sales)?tax|^vat|^ภาษี|^税/;

function isListedIn(spellings: string, headerKey: string): boolean {
  const keys = toHeaderKeys(spellings);
  return keys.includes(headerKey) || keys.includes(removeHeaderUnit(headerKey));
}

/** Whether a header's unit rules `field` out: `Sold ($)` is no quantity, and `Total (pcs)` is no amount. */
export function hasConflictingUnit(field: Field, headerKey: string): boolean {
  const unit = getHeaderUnit(headerKey);
  if (unit === '') return false;
  if (QUANTITY_FIELDS.includes(field)) return MONEY_UNIT.test(unit) || unit.includes('%');
  if (field !== 'amount') return false;
  return unit.includes('%') || (COUNT_UNIT.test(unit) && isListedIn(LINE_TOTAL, headerKey));
}

/** A remark in brackets, as in `Amount (after commission)`, takes precedence over the name. */
export function inferAmountType(headerKey: string): AmountType {
  const remark = getHeaderUnit(headerKey);
  if (AFTER_COMMISSION.test(remark) || isListedIn(PAYOUT, headerKey)) return 'payout';
  if (FOR_ALL_UNITS.test(remark)) return 'line-total';
  return PER_UNIT.test(remark) || isUnitPriceHeader(headerKey) ? 'unit-price' : 'line-total';
}

export function isUnitPriceHeader(headerKey: string): boolean {
  return isListedIn(UNIT_PRICE, headerKey);
}

/** Whether the header alone shows that its column holds money, which whole amounts do not. */
export function isMoneyHeader(headerKey: string): boolean {
  return MONEY_UNIT.test(getHeaderUnit(headerKey)) || inferAmountType(headerKey) === 'payout';
}

export function isCountOrIdentifierHeader(headerKey: string): boolean {
  return (
    isListedIn(COUNT_OR_IDENTIFIER, headerKey) ||
    DOCUMENT_NUMBER.test(headerKey) ||
    COUNT_UNIT.test(getHeaderUnit(headerKey))
  );
}

export function isNetAmountHeader(headerKey: string): boolean {
  return isListedIn(NET_AMOUNT, headerKey);
}

export function isCommissionOrTaxHeader(headerKey: string): boolean {
  return COMMISSION_OR_TAX.test(headerKey);
}

/** Whether a discount column still has to be subtracted from the amounts under this header. */
export function isBeforeDiscount(headerKey: string): boolean {
  return isListedIn(`${GROSS_AMOUNT}|${UNIT_PRICE}`, headerKey);
}

/** Whether the quantities under this header already exclude refunded units. */
export function isNetQuantity(headerKey: string): boolean {
  return headerKey.startsWith('net');
}

/** Whether this header says that its column holds rates. A plain `Commission` may hold money. */
export function isRateHeader(headerKey: string): boolean {
  return /%|rate|percent|比例/.test(headerKey);
}
