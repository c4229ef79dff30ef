import {
  type Id,
  type IsoDate,
  type MinorUnits,
  type Movement,
  MOVEMENT_TYPES,
  type PriceSnapshot,
  type Product,
  type Shop,
} from '../model';
import type { CellFormatter, CsvColumn } from './csv-table';

export interface MovementExportRow
  extends Pick<Movement, 'id' | 'date' | 'type' | 'quantity' | 'note'>, PriceSnapshot {
  shopName: string | null;
  productName: string;
  sku: string | null;
}

export interface PaymentExportRow {
  id: Id;
  date: IsoDate;
  shopName: string;
  paymentAmount: MinorUnits | null;
  adjustmentAmount: MinorUnits | null;
  note: string | null;
}

export interface StockExportRow extends Pick<Product, 'sku' | 'unit' | 'costPrice' | 'sellPrice'> {
  /** Null for on-hand stock. */
  shopName: string | null;
  productName: string;
  quantity: number;
}

export function getShopColumns({ t, formatPercent, formatBoolean }: CellFormatter): CsvColumn<Shop>[] {
  return [
    [t('columns.name'), (shop) => shop.name],
    [t('columns.contact'), (shop) => shop.contactName],
    [t('columns.phone'), (shop) => shop.phone],
    [t('columns.email'), (shop) => shop.email],
    [t('columns.address1'), (shop) => shop.addressLine1],
    [t('columns.address2'), (shop) => shop.addressLine2],
    [t('columns.city'), (shop) => shop.city],
    [t('columns.commission'), (shop) => formatPercent(shop.commissionBasisPoints)],
    [t('columns.notes'), (shop) => shop.notes],
    [t('columns.archived'), (shop) => formatBoolean(shop.archived)],
  ];
}

export function getProductColumns({ t, formatAmount, formatBoolean }: CellFormatter): CsvColumn<Product>[] {
  return [
    [t('columns.name'), (product) => product.name],
    [t('columns.sku'), (product) => product.sku],
    [t('columns.unit'), (product) => product.unit],
    [t('columns.costPrice'), (product) => formatAmount(product.costPrice)],
    [t('columns.sellPrice'), (product) => formatAmount(product.sellPrice)],
    [t('columns.openingOnHand'), (product) => product.openingOnHand],
    [t('columns.lowStockThreshold'), (product) => product.lowStockThreshold],
    [t('columns.notes'), (product) => product.notes],
    [t('columns.archived'), (product) => formatBoolean(product.archived)],
  ];
}

export function getMovementColumns(formatter: CellFormatter): CsvColumn<MovementExportRow>[] {
  const { t, formatAmount, formatDate, formatPercent } = formatter;
  // Translated once: a call of `t` costs more than the rest of a row.
  const typeNames = new Map(MOVEMENT_TYPES.map((type) => [type, t(`movements.types.${type}`)]));
  return [
    [t('columns.date'), (movement) => formatDate(movement.date)],
    [t('columns.type'), (movement) => typeNames.get(movement.type) ?? null],
    [t('columns.shop'), (movement) => movement.shopName],
    [t('columns.product'), (movement) => movement.productName],
    [t('columns.sku'), (movement) => movement.sku],
    [t('columns.quantity'), (movement) => movement.quantity],
    [t('columns.unitPrice'), (movement) => formatAmount(movement.unitPrice)],
    [t('columns.unitCost'), (movement) => formatAmount(movement.unitCost)],
    [t('columns.commission'), (movement) => formatPercent(movement.commissionBasisPoints)],
    [t('columns.note'), (movement) => movement.note],
  ];
}

export function getPaymentColumns({
  t,
  formatAmount,
  formatDate,
}: CellFormatter): CsvColumn<PaymentExportRow>[] {
  return [
    [t('columns.date'), (payment) => formatDate(payment.date)],
    [t('columns.shop'), (payment) => payment.shopName],
    [t('export.columns.paymentAmount'), (payment) => formatAmount(payment.paymentAmount)],
    [t('export.columns.adjustmentAmount'), (payment) => formatAmount(payment.adjustmentAmount)],
    [t('columns.note'), (payment) => payment.note],
  ];
}

export function getStockColumns(formatter: CellFormatter, date: IsoDate): CsvColumn<StockExportRow>[] {
  const { t, formatAmount, formatDate } = formatter;
  const onHandName = t('export.onHand');
  return [
    [t('columns.date'), () => formatDate(date)],
    [t('export.columns.location'), (stock) => stock.shopName ?? onHandName],
    [t('columns.product'), (stock) => stock.productName],
    [t('columns.sku'), (stock) => stock.sku],
    [t('columns.unit'), (stock) => stock.unit],
    [t('columns.quantity'), (stock) => stock.quantity],
    [t('columns.costPrice'), (stock) => formatAmount(stock.costPrice)],
    [t('export.columns.valueAtCost'), (stock) => formatAmount(stock.quantity * stock.costPrice)],
    [t('columns.sellPrice'), (stock) => formatAmount(stock.sellPrice)],
    [t('export.columns.valueAtSellPrice'), (stock) => formatAmount(stock.quantity * stock.sellPrice)],
  ];
}
