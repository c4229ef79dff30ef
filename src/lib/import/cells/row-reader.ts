import { PERCENT_DECIMALS } from '@/constants/limits';

import { unescapeTextCell } from '../../csv';
import { memoize } from '../../memoize';
import type { IsoDate, MovementType } from '../../model';
import { normalizeText, toSearchKey } from '../../text';
import type { Field } from '../columns/fields';
import { isRateHeader } from '../columns/header-meanings';
import type { TableLayout } from '../columns/layout';
import { getMappedHeaderKey } from '../columns/recognize-columns';
import { type Cell, isFilledCell } from '../files/sheet';
import type { RowProblem } from '../plan';
import { getNumberFormat, type ResolvedCellFormat } from './cell-format';
import { parseDateCell } from './dates';
import { parseBoolean, parseMovementType } from './keywords';
import { type NumberKind, parseNumberCell } from './numbers';
import type { TableRow } from './table-rows';

/** Ends the reading of one row. Planning turns it into a skipped row. */
export class InvalidRowError extends Error {
  constructor(readonly problem: RowProblem) {
    super(`Cell "${problem.value}" under header "${problem.header}" is invalid: ${problem.code}`);
  }
}

const EXCEL_TEXT_FORMULA = /^="([^"]*)"$/;
/** What a spreadsheet makes of a long barcode or phone number. Its digits are lost. */
const SCIENTIFIC_NOTATION = /^\d[.,]\d+E\+\d+$/i;
const PERCENT_SIGN = /[%％]/;
/** A spreadsheet reads the Buddhist year of `3/1/69` as 1969. */
const EARLIEST_PLAUSIBLE_DATE = '1990-01-01';
const ONE_PERCENT_IN_BASIS_POINTS = 100;

const MALFORMED_NUMBER_CODES = {
  amount: 'notAnAmount',
  quantity: 'notAWholeNumber',
  percent: 'commissionOutOfRange',
} as const satisfies Record<NumberKind, RowProblem['code']>;

function toCellText(cell: Cell): string {
  const text = String(cell);
  return normalizeText(EXCEL_TEXT_FORMULA.exec(text)?.[1] ?? unescapeTextCell(text));
}

function isBelowOnePercent(basisPoints: number): boolean {
  return basisPoints > 0 && basisPoints < ONE_PERCENT_IN_BASIS_POINTS;
}

interface ReaderOptions extends ResolvedCellFormat {
  layout: TableLayout;
  currencyDecimals: number;
  today: IsoDate;
}

export type RowReader = ReturnType<typeof createRowReader>;

/** Each `read` function returns null for an empty cell, and throws InvalidRowError for a malformed one. */
export function createRowReader({
  layout,
  cellFormat,
  columnSeparators,
  currencyDecimals,
  today,
}: ReaderOptions) {
  // Large files repeat few distinct dates, amounts and names, so each is parsed once.
  const parseText = memoize(toCellText);
  const parseType = memoize(parseMovementType);
  const parseDate = memoize((cell: Cell) => parseDateCell(cell, cellFormat.dateOrder ?? 'dmy'));
  const getSeparator = (field: Field) => columnSeparators.get(field) ?? cellFormat.decimalSeparator ?? '.';
  const getNumberParser = memoize((field: Field) => {
    const { kind, decimals } = getNumberFormat(field, currencyDecimals);
    return memoize((cell: Cell) => parseNumberCell(cell, kind, decimals, getSeparator(field)));
  });
  const defaultVariantKeys = layout.format?.defaultVariants?.map(toSearchKey) ?? [];

  function listCells({ cells }: TableRow, field: Field): Cell[] {
    return layout.mapping[field]?.map((index) => cells[index]).filter(isFilledCell) ?? [];
  }

  function getCell({ cells }: TableRow, field: Field): Cell | null {
    const columnIndex = layout.mapping[field]?.find((index) => isFilledCell(cells[index]));
    return columnIndex === undefined ? null : (cells[columnIndex] ?? null);
  }

  function createError(row: TableRow, field: Field, code: RowProblem['code']): InvalidRowError {
    const header = layout.headers[layout.mapping[field]?.[0] ?? -1] ?? '';
    return new InvalidRowError({ code, header, value: listCells(row, field).join(' / ') });
  }

  function readWith<Value>(parse: (cell: Cell) => Value | null, code: RowProblem['code']) {
    return (row: TableRow, field: Field): Value | null => {
      const cell = getCell(row, field);
      const value = cell === null ? null : parse(cell);
      if (cell !== null && value === null) throw createError(row, field, code);
      return value;
    };
  }

  function readText(row: TableRow, field: Field): string | null {
    const cell = getCell(row, field);
    return cell === null ? null : parseText(cell) || null;
  }

  function parseNumber(row: TableRow, field: Field, cell: Cell): number {
    const result = getNumberParser(field)(cell);
    if (result.ok && Number.isSafeInteger(result.value)) return result.value;
    const { kind } = getNumberFormat(field, currencyDecimals);
    const hasExtraDecimals = kind === 'amount' && !result.ok && result.reason === 'tooManyDecimals';
    throw createError(row, field, hasExtraDecimals ? 'tooManyDecimals' : MALFORMED_NUMBER_CODES[kind]);
  }

  function readNumber(row: TableRow, field: Field): number | null {
    const cell = getCell(row, field);
    return cell === null ? null : parseNumber(row, field, cell);
  }

  const readAnyDate = readWith(parseDate, 'invalidDate');
  const hasRateHeader = memoize((field: Field) =>
    isRateHeader(getMappedHeaderKey(layout.headerKeys, layout.mapping, field)),
  );
  const readAnyType = readWith(parseType, 'unknownType');

  return {
    createError,
    parseDate,
    readText,
    /** Returns an integer: minor units, units or basis points, as the field requires. */
    readNumber,
    readNumbers: (row: TableRow, field: Field) =>
      listCells(row, field).map((cell) => parseNumber(row, field, cell)),
    readBoolean: readWith(parseBoolean, 'notYesOrNo'),
    readType: (row: TableRow): MovementType | null => readAnyType(row, 'type'),

    requireValue<Value>(row: TableRow, field: Field, value: Value | null): Value {
      if (value === null) throw createError(row, field, 'emptyCell');
      return value;
    },

    isEmptyOrZero(row: TableRow, field: Field): boolean {
      return listCells(row, field)
        .map(getNumberParser(field))
        .every((result) => result.ok && result.value === 0);
    },

    readDate(row: TableRow): IsoDate | null {
      const date = readAnyDate(row, 'date');
      if (date !== null && date > today) throw createError(row, 'date', 'futureDate');
      if (date !== null && date < EARLIEST_PLAUSIBLE_DATE) throw createError(row, 'date', 'implausibleYear');
      return date;
    },

    readIdentifier(row: TableRow, field: Field): string | null {
      if (SCIENTIFIC_NOTATION.test(String(getCell(row, field)))) throw createError(row, field, 'lostDigits');
      return readText(row, field);
    },

    readVariant(row: TableRow): string | null {
      const names = listCells(row, 'variant').map(parseText);
      return names.filter((name) => !defaultVariantKeys.includes(toSearchKey(name))).join(' / ') || null;
    },

    isMarkedAsRate: (row: TableRow, field: Field) =>
      hasRateHeader(field) || PERCENT_SIGN.test(String(getCell(row, field))),

    /** Returns basis points. With no percent sign in the cell, 0.1 may mean 10%. */
    readDiscountRate(row: TableRow): number {
      const cell = getCell(row, 'discount') ?? 0;
      const result = parseNumberCell(cell, 'percent', PERCENT_DECIMALS, getSeparator('discount'));
      const basisPoints = result.ok ? Math.abs(result.value) : null;
      if (basisPoints === null || (isBelowOnePercent(basisPoints) && !PERCENT_SIGN.test(String(cell)))) {
        throw createError(row, 'discount', 'ambiguousDiscount');
      }
      return basisPoints;
    },

    /** With no percent sign in the cell or its header, 0.3 may mean 30%. */
    readCommission(row: TableRow): number | null {
      const basisPoints = readNumber(row, 'commission');
      if (basisPoints === null || !isBelowOnePercent(basisPoints)) return basisPoints;
      const headerKey = getMappedHeaderKey(layout.headerKeys, layout.mapping, 'commission');
      if (PERCENT_SIGN.test(`${headerKey}${getCell(row, 'commission')}`)) return basisPoints;
      throw createError(row, 'commission', 'ambiguousPercent');
    },
  };
}
