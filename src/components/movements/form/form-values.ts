import type { UseFormReturn } from 'react-hook-form';

import type { Catalog } from '@/db/screens/movement-form';
import type { Formatter } from '@/lib/formatter';
import { type Id, type IsoDate, type Movement, MOVEMENT_TYPES } from '@/lib/model';
import type { MovementFormOutput, MovementFormValues } from '@/lib/schemas/movement-form';
import type { Settings } from '@/lib/settings';

import { excludeArchived } from '../catalog-options';

export type MovementFormApi = UseFormReturn<MovementFormValues, unknown, MovementFormOutput>;
export type MovementControl = MovementFormApi['control'];

/** Route parameters, which may name anything. */
export type MovementPreset = { type?: string; shopId?: string; productId?: string };

export function createLine(productId: Id): MovementFormValues['lines'][number] {
  return { productId, quantity: '1', unitPrice: null };
}

/** The type and shop come from the preset, then from the last save. A seller's only shop is always chosen. */
export function createNewValues(
  preset: MovementPreset,
  catalog: Catalog,
  settings: Settings,
  today: IsoDate,
): MovementFormValues {
  const shops = excludeArchived(catalog.shops);
  const findShop = (id: Id | null | undefined) => shops.find((shop) => shop.id === id);
  const shop = preset.shopId
    ? findShop(preset.shopId)
    : (findShop(settings.lastShopId) ?? (shops.length === 1 ? shops[0] : undefined));
  const product = excludeArchived(catalog.products).find(({ id }) => id === preset.productId);
  // An adjustment has no shop, so it cannot be what "Record at this shop" means.
  const lastType = preset.shopId && settings.lastMovementType === 'adjust' ? null : settings.lastMovementType;
  return {
    type: MOVEMENT_TYPES.find((type) => type === preset.type) ?? lastType ?? 'restock',
    shopId: shop?.id ?? null,
    direction: 'add',
    date: today,
    note: '',
    lines: product ? [createLine(product.id)] : [],
    unitCost: null,
    commissionBasisPoints: null,
  };
}

export function createEditValues(
  movement: Movement,
  { formatAmountInput, formatPercentInput }: Formatter,
): MovementFormValues {
  const { type, shopId, productId, quantity, date, note, unitPrice, unitCost, commissionBasisPoints } =
    movement;
  return {
    type,
    shopId,
    direction: quantity < 0 ? 'remove' : 'add',
    date,
    note: note ?? '',
    lines: [
      {
        productId,
        quantity: String(Math.abs(quantity)),
        unitPrice: unitPrice === null ? null : formatAmountInput(unitPrice),
      },
    ],
    unitCost: formatAmountInput(unitCost),
    commissionBasisPoints: commissionBasisPoints === null ? null : formatPercentInput(commissionBasisPoints),
  };
}
