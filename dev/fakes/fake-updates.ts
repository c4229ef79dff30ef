import type { UpdateService } from '@/services/updates';

/** `unresponsive` never answers. `disabled` is a build with no update URL. */
export const FAKE_UPDATE_MODES = ['upToDate', 'available', 'failing', 'unresponsive', 'disabled'] as const;
export type FakeUpdateMode = (typeof FAKE_UPDATE_MODES)[number];

export interface FakeUpdates extends UpdateService {
  getMode(): FakeUpdateMode;
  setMode(mode: FakeUpdateMode): void;
  getCheckCount(): number;
}

/** The app closes its database before `reloadApp`, so a running preview needs an `onReload` that restarts it. */
export function createFakeUpdates(onReload?: () => void): FakeUpdates {
  let mode: FakeUpdateMode = 'upToDate';
  let checkCount = 0;
  return {
    isEnabled: () => mode !== 'disabled',
    async downloadUpdate() {
      checkCount += 1;
      if (mode === 'failing') throw new Error('The update server is unreachable');
      if (mode === 'unresponsive') await new Promise(() => undefined);
      return mode === 'available';
    },
    async reloadApp() {
      mode = 'upToDate';
      onReload?.();
    },
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
    },
    getCheckCount: () => checkCount,
  };
}
