import type { PreviewApp } from '../browser/preview-app';
import type { DataSet, DevPlan } from '../panel/dev-controls';

/** One state of one screen. Each file in `scenes/` has an array of these as its default export. */
export interface Scene {
  name: string;
  /** The route to open. Defaults to Home. */
  url?: string;
  /** Defaults to `sample`. */
  data?: DataSet;
  /** Defaults to `premium`. */
  plan?: DevPlan;
  /** Fake modes to set before the route opens. */
  modes?: Partial<Record<'billing' | 'updates' | 'connectivity' | 'sharing' | 'sqlite', string>>;
  /** Launches with this query string and skips the rest of the set-up, for states before the database opens. */
  launchQuery?: string;
  /** Leads from the route to the state. Name controls through `app.t`, since it runs in every language. */
  prepare?(app: PreviewApp): Promise<unknown>;
  /** Overrides the viewport's height, to show a long screen whole. */
  height?: number;
}
