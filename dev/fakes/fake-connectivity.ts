import type { ConnectivityService } from '@/services/connectivity';

export const FAKE_CONNECTIVITY_MODES = ['online', 'offline'] as const;
export type FakeConnectivityMode = (typeof FAKE_CONNECTIVITY_MODES)[number];

export interface FakeConnectivity extends ConnectivityService {
  getMode(): FakeConnectivityMode;
  setMode(mode: FakeConnectivityMode): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  let mode: FakeConnectivityMode = 'online';
  return {
    isOnline: async () => mode === 'online',
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
    },
  };
}
