import { openURL } from 'expo-linking';

export interface LinkService {
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
}

export function createLinkService(): LinkService {
  return {
    // canOpenURL gives false negatives for undeclared schemes, so the link is simply tried.
    async openUrl(url) {
      await openURL(url);
    },
  };
}
