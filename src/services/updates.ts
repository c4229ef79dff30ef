import * as Updates from 'expo-updates';

export interface UpdateService {
  /** False when the build has no update URL. The other methods must not be called then. */
  isEnabled(): boolean;
  /** Checks for an update and downloads it. Resolves to true when one is ready for `reloadApp`. */
  downloadUpdate(): Promise<boolean>;
  reloadApp(): Promise<void>;
}

export function createUpdateService(): UpdateService {
  return {
    isEnabled: () => Updates.isEnabled,
    async downloadUpdate() {
      const check = await Updates.checkForUpdateAsync();
      if (!check.isAvailable && !check.isRollBackToEmbedded) return false;
      const download = await Updates.fetchUpdateAsync();
      return download.isNew || download.isRollBackToEmbedded;
    },
    reloadApp: () => Updates.reloadAsync(),
  };
}
