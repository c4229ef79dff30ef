import { type ProgressCallback, scaleProgress } from '../../progress';

export type PlanningProgress = ReturnType<typeof splitPlanningProgress>;

/** Gives each step of planning its share of the whole. A kind of import may omit steps. */
export function splitPlanningProgress(onProgress: ProgressCallback | undefined) {
  return {
    classifyRows: scaleProgress(onProgress, 0, 0.1),
    collectValues: scaleProgress(onProgress, 0.1, 0.2),
    readRows: scaleProgress(onProgress, 0.2, 0.55),
    sortRows: scaleProgress(onProgress, 0.55, 0.6),
    indexStoredRows: scaleProgress(onProgress, 0.6, 0.65),
    findDuplicates: scaleProgress(onProgress, 0.65, 0.7),
    listStockKeys: scaleProgress(onProgress, 0.7, 0.75),
    projectStock: scaleProgress(onProgress, 0.75, 0.8),
    buildMovements: scaleProgress(onProgress, 0.8, 0.85),
    listPriceKeys: scaleProgress(onProgress, 0.85, 0.9),
    fillPrices: scaleProgress(onProgress, 0.9, 0.95),
    calculateTotals: scaleProgress(onProgress, 0.95, 1),
  };
}
