import { LANGUAGES, type Translations, translations } from '@/locales';

import type { ImportKind } from '../answers';
import type { Cell } from '../files/sheet';
import type { Field } from './fields';
import { removeHeaderUnit, toHeaderKey, toHeaderKeys } from './header-key';

// Each list separates its spellings with `|`. An earlier spelling wins when a file has several.

const SHOP =
  'shop name|store name|store|stockist|consignee|retailer|ชื่อร้าน|ชื่อร้านค้า|ร้าน|店铺名称|店名|门店|门店名称|商店';
const PRODUCT =
  'product name|item name|product title|item|title|name|item description|description|' +
  'ชื่อสินค้า|รายการสินค้า|รายการ|ชื่อ|商品名称|产品名称|品名|产品|货品|名称';
export const UNIT_PRICE =
  'unit price|price each|price per unit|selling price|sale price|sell price|retail price|price|retail|each|rrp|' +
  'ราคาต่อหน่วย|ราคาต่อชิ้น|ราคา/หน่วย|ราคา/ชิ้น|ราคาขาย|ราคา|单价|售价|销售价|销售单价|零售价|价格';
const UNIT_COST =
  'cost price|unit cost|cost per item|cost per unit|cost each|cost|purchase price|material cost|' +
  'ราคาทุน|ต้นทุนต่อหน่วย|ต้นทุน|ทุน|成本价|单位成本|成本|进价|进货价';
const NOTE = 'note|notes|comment|comments|remark|remarks|memo|หมายเหตุ|บันทึก|备注';
const QUANTITY = 'quantity|qty|units|pcs|pieces|count|จำนวน|จำนวน (ชิ้น)|จำนวนชิ้น|数量|件数';
const SOLD_QUANTITY =
  'net items sold|net quantity|quantity sold|qty sold|sold quantity|sold qty|items sold|units sold|number sold|sold|' +
  'sales (units)|sales (qty)|ยอดขาย (ชิ้น)|' +
  'จำนวนที่ขาย|จำนวนขาย|จำนวนที่ขายได้|ขายได้|销售数量|销量|售出数量|售出|已售';
const STOCK =
  'in stock|stock|on hand|qty on hand|quantity on hand|stock on hand|stock qty|stock quantity|inventory|' +
  'สต็อก|สต๊อก|คงเหลือ|จำนวนคงเหลือ|库存|库存数量';

export const NET_AMOUNT = 'net sales|net amount|net total|net revenue|ยอดขายสุทธิ|ยอดสุทธิ|净销售额|实收金额';
const PLAIN_AMOUNT =
  'line total|amount|total amount|sales amount|sale amount|total sales|sales total|sale total|total price|' +
  'total|sales|revenue|subtotal|sales value|sold ($)|ขายได้ (บาท)|' +
  'จำนวนเงิน|จำนวน (บาท)|ยอดขาย|ยอดเงิน|ยอดรวม|รวมเงิน|ราคารวม|เป็นเงิน|รวม|金额|销售额|销售金额|总金额|总价|合计|小计';
export const GROSS_AMOUNT = 'gross sales|gross amount|gross|ยอดขายรวม|销售总额';
export const PAYOUT =
  'payout|net payout|payout amount|your share|consignor share|artist share|vendor share|amount due|amount owed|' +
  'after commission|earnings|ยอดโอน|ยอดจ่าย|ยอดหลังหักค่าฝากขาย|ยอดหลังหัก gp|结算金额|应付金额|应结金额';
export const LINE_TOTAL = `${NET_AMOUNT}|${PLAIN_AMOUNT}|${GROSS_AMOUNT}`;

/** Columns of numbers that no import reads as money: counts, positions, identifiers and parts of a date. */
export const COUNT_OR_IDENTIFIER =
  `${QUANTITY}|${SOLD_QUANTITY}|${STOCK}|` +
  'opening|opening stock|closing|closing stock|left|stock left|remaining|on shelf|delivered|returned|' +
  '#|no|number|row|line|id|order|receipt|invoice|ref|reference|barcode|upc|ean|isbn|phone|size|year|month|week|' +
  'ยกมา|เหลือ|ส่ง|คืน|ลำดับ|ลำดับที่|ที่|เลขที่|เลขที่ใบเสร็จ|บาร์โค้ด|ปี|เดือน|' +
  '期初|期末|剩余|结存|序号|编号|单号|订单号|条码|年|月';

const ALIASES: Record<Field, string> = {
  name: PRODUCT,
  contact: 'contact name|contact person|owner|ชื่อผู้ติดต่อ|负责人',
  phone: 'phone number|telephone|tel|mobile|เบอร์โทร|เบอร์โทรศัพท์|โทร|联系电话|手机|手机号',
  email: 'email address|อีเมล์|电子邮箱|电子邮件',
  address1: 'address line 1|address|street|ที่อยู่|地址',
  address2: 'address line 2',
  city: 'town|จังหวัด',
  commission:
    'commission rate|commission percent|commission|consignment rate|consignment fee|' +
    'gp|ค่าฝากขาย|ค่าคอมมิชชั่น|ค่าคอม|抽成|抽成比例|佣金比例|佣金|扣点',
  notes: NOTE,
  archived: 'inactive',
  variant: 'variant|variation|variant name|variation name|ตัวเลือก|规格',
  sku: 'product code|item code|code|item number|item no|item #|รหัส|商品编码|商品编号|货号|编码',
  unit: 'uom|หน่วยนับ',
  costPrice: UNIT_COST,
  sellPrice: UNIT_PRICE,
  openingOnHand: `opening stock|starting stock|${STOCK}|${QUANTITY}`,
  lowStockThreshold: 'low stock|reorder level|reorder point|จุดสั่งซื้อ|库存预警',
  date: 'sale date|date sold|sold date|sold on|transaction date|order date|date time|date and time|day|วันที่ขาย|วัน/เดือน/ปี|ว/ด/ป|销售日期|交易日期|交易时间|销售时间',
  type: 'event type|receipt type|transaction type|movement type|movement|ประเภทรายการ|交易类型',
  shop: SHOP,
  product: PRODUCT,
  quantity: QUANTITY,
  refundedQuantity:
    'items refunded|units refunded|quantity refunded|qty refunded|refunded quantity|refunded qty|退货数量',
  unitPrice: UNIT_PRICE,
  unitCost: UNIT_COST,
  amount: LINE_TOTAL,
  discount: 'discount|discounts|discount amount|discount rate|ส่วนลด|折扣金额|优惠金额|优惠',
  status: 'status|สถานะ|状态',
  note: NOTE,
};

/** These replace a field's aliases, and take precedence over its own translated header. */
const ALIASES_BY_KIND: Partial<Record<ImportKind, Partial<Record<Field, string>>>> = {
  shops: { name: `${SHOP}|shop|ร้านค้า|店铺` },
  products: { name: `name|ชื่อ|名称|product|สินค้า|商品|${PRODUCT}` },
  'opening-stock': { quantity: `${STOCK}|on shelf|${QUANTITY}` },
  sales: { quantity: `${SOLD_QUANTITY}|${QUANTITY}`, amount: `${LINE_TOTAL}|${PAYOUT}|${UNIT_PRICE}` },
};

function listOwnHeaderKeys(field: Field): string[] {
  return LANGUAGES.flatMap((language) => {
    const header: string | undefined = translations[language].columns[field as keyof Translations['columns']];
    return header === undefined ? [] : [toHeaderKey(header)];
  });
}

/** Lists the header keys that name `field`, best first. */
export function listHeaderAliases(kind: ImportKind, field: Field): string[] {
  const kindAliases = ALIASES_BY_KIND[kind]?.[field];
  const ownKeys = listOwnHeaderKeys(field);
  return kindAliases
    ? [...toHeaderKeys(kindAliases), ...ownKeys]
    : [...ownKeys, ...toHeaderKeys(ALIASES[field])];
}

const KNOWN_HEADER_KEYS = new Set([
  ...(Object.keys(ALIASES) as Field[]).flatMap((field) => listHeaderAliases('movements', field)),
  ...toHeaderKeys(`${SOLD_QUANTITY}|${PAYOUT}`),
]);

/** Removes a header's unit, unless the unit is what tells it from another field's header. */
export function toAliasKey(headerKey: string): string {
  return KNOWN_HEADER_KEYS.has(headerKey) ? headerKey : removeHeaderUnit(headerKey);
}

/** Counts the cells that name any field of any kind of import. */
export function countKnownHeaders(row: readonly Cell[]): number {
  return row.filter((cell) => KNOWN_HEADER_KEYS.has(toAliasKey(toHeaderKey(cell)))).length;
}
