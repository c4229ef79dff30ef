import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEFAULT_PREFERENCES, type Preferences } from '@/lib/settings';

const STORAGE_KEY = 'preferences';

/** A copy of two settings that can be read before the database opens. The database is authoritative. */
export interface PreferenceStore {
  load(): Promise<Preferences>;
  save(preferences: Preferences): Promise<void>;
}

export function createPreferenceStore(): PreferenceStore {
  return {
    async load() {
      const json = await AsyncStorage.getItem(STORAGE_KEY);
      return json === null ? DEFAULT_PREFERENCES : (JSON.parse(json) as Preferences);
    },
    save: (preferences) => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences)),
  };
}
