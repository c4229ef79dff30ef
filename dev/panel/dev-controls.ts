import type { Settings } from '@/lib/settings';

import type { SizeName } from '../bench/seed-data';
import type { SwitchableFake } from '../dev-services';

export type DataSet = 'empty' | 'sample' | 'extreme' | SizeName;
export type DevPlan = 'free' | 'premium' | 'lapsed';

/** What the dev panel can do. Browser tests and screenshots reach it as `globalThis.devControls`. */
export interface DevControls {
  /** Erases every record, then loads the data set. */
  loadData(dataSet: DataSet): Promise<void>;
  setPlan(plan: DevPlan): Promise<void>;
  setMode(name: SwitchableFake['name'], mode: string): void;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  navigate(url: string): void;
  hidePanel(): void;
}

declare global {
  var devControls: DevControls | undefined;
}
