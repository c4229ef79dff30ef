import { hasUnitPrice, type MovementInput, type PriceSnapshot } from './model';

type SnapshotInput = Pick<MovementInput, 'type' | keyof PriceSnapshot>;

export function hasOmittedValue({
  type,
  unitPrice,
  unitCost,
  commissionBasisPoints,
}: SnapshotInput): boolean {
  const values = hasUnitPrice(type) ? [unitPrice, unitCost, commissionBasisPoints] : [unitCost];
  return values.some((value) => value === null || value === undefined);
}

/** Calls `getDefaults` only when `input` omits a value that its type needs. */
export function completeSnapshot(input: SnapshotInput, getDefaults: () => PriceSnapshot): PriceSnapshot {
  const isPriced = hasUnitPrice(input.type);
  return {
    unitPrice: isPriced ? (input.unitPrice ?? getDefaults().unitPrice) : null,
    unitCost: input.unitCost ?? getDefaults().unitCost,
    commissionBasisPoints: isPriced
      ? (input.commissionBasisPoints ?? getDefaults().commissionBasisPoints)
      : null,
  };
}
