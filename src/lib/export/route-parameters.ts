import { z } from 'zod/v3';

import { PERIOD_PRESETS } from '../dates';
import type { IsoDate } from '../model';
import type { Period } from '../period';
import { dateField } from '../schemas/fields';
import { EXPORT_DATA_SETS, type ExportDataSet } from './data-sets';

const dataSetSchema = z.enum(EXPORT_DATA_SETS).catch('movements');
const presetSchema = z.enum([...PERIOD_PRESETS, 'allTime']).catch('allTime');
const rangeSchema = z.object({ from: dateField, to: dateField }).refine(({ from, to }) => from <= to);

interface ExportSelection {
  dataSet: ExportDataSet;
  period: Period;
}

export function toExportParameters({ dataSet, period }: ExportSelection): Record<string, string> {
  return period.kind === 'custom' ? { dataSet, ...period.range } : { dataSet, period: period.kind };
}

/** A deep link may hold anything, so a missing or invalid parameter takes its default. */
export function parseExportParameters(parameters: Record<string, unknown>, today: IsoDate): ExportSelection {
  const { data: range } = rangeSchema.safeParse(parameters);
  return {
    dataSet: dataSetSchema.parse(parameters.dataSet),
    period:
      range && range.to <= today
        ? { kind: 'custom', range }
        : { kind: presetSchema.parse(parameters.period) },
  };
}
